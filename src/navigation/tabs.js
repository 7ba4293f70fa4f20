import { HistoryScreen } from '../screens/HistoryScreen';
import { InsightsScreen } from '../screens/InsightsScreen';
import { LabsScreen } from '../screens/LabsScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { TodayScreen } from '../screens/TodayScreen';

export const TABS = {
  Today: { icon: 'sunny', component: TodayScreen },
  History: { icon: 'calendar', component: HistoryScreen },
  Labs: { icon: 'flask', component: LabsScreen },
  Insights: { icon: 'stats-chart', component: InsightsScreen },
  Settings: { icon: 'settings', component: SettingsScreen },
};
