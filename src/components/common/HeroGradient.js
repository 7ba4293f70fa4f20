import { LinearGradient } from 'expo-linear-gradient';
import { useTheme } from '../../hooks/useTheme';

export function HeroGradient(props) {
  const { heroGradient } = useTheme();
  return <LinearGradient colors={heroGradient} start={[0, 0]} end={[1, 1]} {...props} />;
}
