import { Icon } from './Icon';

/** The trailing icon of a row that opens a modal. */
export function Chevron() {
  return <Icon name="chevron-forward" size={17} color="textMuted" />;
}
