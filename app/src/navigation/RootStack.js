import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { AboutScreen } from '../screens/AboutScreen.js';
import { AheadScreen } from '../screens/AheadScreen.js';
import { BackupScreen } from '../screens/BackupScreen.js';
import { DaysScreen } from '../screens/DaysScreen.js';
import { HighlightEditorScreen } from '../screens/HighlightEditorScreen.js';
import { ImportScreen } from '../screens/ImportScreen.js';
import { LegendScreen } from '../screens/LegendScreen.js';
import { LicencesScreen } from '../screens/LicencesScreen.js';
import { LocationAccessSheet } from '../screens/Map/position/LocationAccessSheet.js';
import { PlannerScreen } from '../screens/PlannerScreen.js';
import { SearchScreen } from '../screens/SearchScreen.js';
import { TourDetailScreen } from '../screens/TourDetailScreen.js';
import { ScreenBoundary } from './ScreenBoundary.js';
import { Tabs } from './Tabs.js';
import { useOpenIncomingFiles } from './useOpenIncomingFiles.js';

const Stack = createNativeStackNavigator();

function Home() {
  useOpenIncomingFiles();
  return (
    <>
      <Tabs />
      <LocationAccessSheet />
    </>
  );
}

export function RootStack() {
  return (
    <Stack.Navigator screenLayout={ScreenBoundary} screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={Home} />
      <Stack.Screen name="Search" component={SearchScreen} options={{ animation: 'fade' }} />
      <Stack.Screen name="TourDetail" component={TourDetailScreen} />
      <Stack.Screen name="Ahead" component={AheadScreen} />
      <Stack.Screen name="Days" component={DaysScreen} />
      <Stack.Screen name="Planner" component={PlannerScreen} />
      <Stack.Screen name="Import" component={ImportScreen} />
      <Stack.Screen name="HighlightEditor" component={HighlightEditorScreen} />
      <Stack.Screen name="Legend" component={LegendScreen} />
      <Stack.Screen name="Backup" component={BackupScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
      <Stack.Screen name="Licences" component={LicencesScreen} />
    </Stack.Navigator>
  );
}
