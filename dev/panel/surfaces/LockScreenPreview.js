import Ionicons from '@expo/vector-icons/Ionicons';

/** "21:48", or "2:59:30" from one hour up. */
function formatTimer(endsAt, now) {
  const remainingTime = new Date(Date.parse(endsAt) - Date.parse(now)).toISOString().slice(11, 19);
  return remainingTime.replace(/^(00:|0)/, '');
}

// The lock screen is public, so it shows neither the amount nor a lab value.
function buildLockContent({ message, dose, countdown }, labels, now) {
  if (message) return { icon: 'leaf', title: 'Levowing', caption: message };
  const { gap, status, endsAt, valueText, captionText } = countdown;
  if (status === 'running') {
    const caption = `${labels.leftEnds} ${valueText}`;
    return { icon: gap.icon, title: formatTimer(endsAt, now), caption };
  }
  return dose.status === 'marked'
    ? { icon: gap.icon, title: valueText, caption: captionText }
    : { icon: 'ellipse-outline', title: labels.markTaken, caption: labels.notMarked };
}

export function LockScreenPreview({ view, labels, now, onMark }) {
  const { icon, title, caption } = buildLockContent(view, labels, now);
  return (
    <figure className="lock-widget" aria-label="Lock screen widget">
      <button disabled={!view.dose?.buttonText} onClick={onMark}>
        <Ionicons aria-hidden name={icon} size={26} color="white" />
        <span>
          <strong>{title}</strong>
          {caption}
        </span>
      </button>
    </figure>
  );
}
