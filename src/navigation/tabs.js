import { HistoryScreen } from '../screens/HistoryScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { TodayScreen } from '../screens/TodayScreen';

export const TABS = {
  Today: { icon: 'sunny', component: TodayScreen },
  History: { icon: 'calendar', component: HistoryScreen },
  Settings: { icon: 'settings', component: SettingsScreen },
};
