import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { useTheme } from '../design-system';
import { CaptureScreen } from '../screens/Capture/CaptureScreen';
import { ClaimScreen } from '../screens/Claim/ClaimScreen';
import { CompareScreen } from '../screens/Compare/CompareScreen';
import { ExportScreen } from '../screens/Export/ExportScreen';
import { GalleryScreen } from '../screens/Gallery/GalleryScreen';
import { HomeScreen } from '../screens/Home/HomeScreen';
import { LicencesScreen } from '../screens/Licences/LicencesScreen';
import { PackageCheckScreen } from '../screens/PackageCheck/PackageCheckScreen';
import { PrivacyScreen } from '../screens/Privacy/PrivacyScreen';
import { PurchaseScreen } from '../screens/Purchase/PurchaseScreen';
import { RentalDetailScreen } from '../screens/RentalDetail/RentalDetailScreen';
import { RentalFormScreen } from '../screens/RentalForm/RentalFormScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { StageFormScreen } from '../screens/StageForm/StageFormScreen';
import { TimelineScreen } from '../screens/Timeline/TimelineScreen';
import { ViewerScreen } from '../screens/Viewer/ViewerScreen';
import type { RootStackParamList } from './routes';

const Stack = createNativeStackNavigator<RootStackParamList>();

// A back swipe from anywhere but the edge would compete with swiping and panning photos.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

export function RootNavigator() {
  const { colorScheme, colors } = useTheme();
  const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
  return (
    <NavigationContainer
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen name="RentalForm" component={RentalFormScreen} />
        <Stack.Screen name="RentalDetail" component={RentalDetailScreen} />
        <Stack.Screen name="StageForm" component={StageFormScreen} />
        <Stack.Screen name="Capture" component={CaptureScreen} />
        <Stack.Screen name="Gallery" component={GalleryScreen} />
        <Stack.Screen name="Viewer" component={ViewerScreen} />
        <Stack.Screen name="Compare" component={CompareScreen} />
        <Stack.Screen name="Timeline" component={TimelineScreen} />
        <Stack.Screen name="Export" component={ExportScreen} />
        <Stack.Screen name="Claim" component={ClaimScreen} />
        <Stack.Screen name="Purchase" component={PurchaseScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
        <Stack.Screen name="Licences" component={LicencesScreen} />
        <Stack.Screen name="PackageCheck" component={PackageCheckScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
