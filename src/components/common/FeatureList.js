import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListRow } from './ListRow';

/** One row per feature, from `<keyPrefix>.<feature>.title` and `<keyPrefix>.<feature>.text`. */
export function FeatureList({ keyPrefix, iconsByFeature, rowStyle }) {
  const { t } = useTranslation();
  return (
    <View>
      {Object.entries(iconsByFeature).map(([feature, icon]) => (
        <ListRow
          key={feature}
          icon={icon}
          title={t(`${keyPrefix}.${feature}.title`)}
          subtitle={t(`${keyPrefix}.${feature}.text`)}
          style={rowStyle}
        />
      ))}
    </View>
  );
}
