import { DarkTheme, DefaultTheme, NavigationContainer } from "@react-navigation/native";
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from "@react-navigation/native-stack";
import { useReducedMotion } from "react-native-reanimated";

import { useCampaignAttribution } from "../hooks/useCampaignAttribution";
import { useEventUpload } from "../hooks/useEventUpload";
import { useQuotaSync } from "../hooks/useQuotaSync";
import CheckingScreen from "../screens/CheckingScreen";
import CountryScreen from "../screens/CountryScreen";
import DescribeInputScreen from "../screens/DescribeInputScreen";
import FailedCheckScreen from "../screens/FailedCheckScreen";
import HelpScreen from "../screens/HelpScreen";
import HistoryScreen from "../screens/HistoryScreen";
import HomeScreen from "../screens/HomeScreen";
import LegalScreen from "../screens/LegalScreen";
import LinkInputScreen from "../screens/LinkInputScreen";
import LiveCallScreen from "../screens/LiveCallScreen";
import MessageInputScreen from "../screens/MessageInputScreen";
import PaywallScreen from "../screens/PaywallScreen";
import PhotoInputScreen from "../screens/PhotoInputScreen";
import PrivacyConsentScreen from "../screens/PrivacyConsentScreen";
import RecoveryScreen from "../screens/RecoveryScreen";
import ResultScreen from "../screens/ResultScreen";
import ScreenshotInputScreen from "../screens/ScreenshotInputScreen";
import SettingsScreen from "../screens/SettingsScreen";
import TrialOfferScreen from "../screens/TrialOfferScreen";
import WelcomeScreen from "../screens/WelcomeScreen";
import { useInstallStore } from "../store/installStore";
import { useAppTheme } from "../theme/useAppTheme";
import type { RouteParams } from "./routes";

type Animation = NativeStackNavigationOptions["animation"];

const Stack = createNativeStackNavigator<RouteParams>();

export default function AppNavigator() {
  const { colors, isDark } = useAppTheme();
  const onboardingDone = useInstallStore((state) => state.onboardingDone);
  const isMotionReduced = useReducedMotion();

  useQuotaSync();
  useEventUpload();
  useCampaignAttribution();

  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const theme = { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  const selectAnimation = (animation: Animation): Animation =>
    isMotionReduced ? "none" : animation;

  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation: selectAnimation("slide_from_right") }}
      >
        {onboardingDone ? (
          <>
            <Stack.Screen name="Home" component={HomeScreen} />
            <Stack.Screen name="ScreenshotInput" component={ScreenshotInputScreen} />
            <Stack.Screen name="PhotoInput" component={PhotoInputScreen} />
            <Stack.Screen name="MessageInput" component={MessageInputScreen} />
            <Stack.Screen name="LinkInput" component={LinkInputScreen} />
            <Stack.Screen name="DescribeInput" component={DescribeInputScreen} />
            <Stack.Screen
              name="Checking"
              component={CheckingScreen}
              options={{ animation: selectAnimation("fade"), gestureEnabled: false }}
            />
            <Stack.Screen name="Result" component={ResultScreen} />
            <Stack.Screen
              name="FailedCheck"
              component={FailedCheckScreen}
              getId={({ params }) => params.checkId}
            />
            <Stack.Screen name="History" component={HistoryScreen} />
            <Stack.Screen
              name="Paywall"
              component={PaywallScreen}
              options={{ animation: selectAnimation("fade_from_bottom") }}
            />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="Country" component={CountryScreen} />
            <Stack.Screen name="Help" component={HelpScreen} />
            <Stack.Screen name="LiveCall" component={LiveCallScreen} />
            <Stack.Screen name="Recovery" component={RecoveryScreen} />
          </>
        ) : (
          <>
            <Stack.Screen name="Welcome" component={WelcomeScreen} />
            <Stack.Screen name="PrivacyConsent" component={PrivacyConsentScreen} />
            <Stack.Screen name="TrialOffer" component={TrialOfferScreen} />
          </>
        )}
        <Stack.Screen
          name="Legal"
          component={LegalScreen}
          navigationKey={onboardingDone ? "app" : "onboarding"}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
