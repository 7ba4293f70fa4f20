import { StyleSheet } from 'react-native';
import { RADII } from '../../constants/theme';
import { HeroGradient } from './HeroGradient';
import { Logo } from './Logo';

export function AppIcon() {
  return (
    <HeroGradient style={styles.icon}>
      <Logo size={28} color="onHero" />
    </HeroGradient>
  );
}

const styles = StyleSheet.create({
  icon: { padding: 8, borderRadius: RADII.field },
});
