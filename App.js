import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useLocales } from "expo-localization";
import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { NoticeHost } from "./src/components/NoticeHost";
import { applyLanguage } from "./src/i18n";
import { EditScreen } from "./src/screens/Edit/EditScreen";
import { FiguresScreen } from "./src/screens/FiguresScreen";
import { HomeScreen } from "./src/screens/Home/HomeScreen";
import { LessonsScreen } from "./src/screens/LessonsScreen";
import { SettingsScreen } from "./src/screens/SettingsScreen";
import { TimelapseScreen } from "./src/screens/Timelapse/TimelapseScreen";
import { TraceScreen } from "./src/screens/Trace/TraceScreen";
import { useDrawings } from "./src/state/drawingsStore";
import { useSettings } from "./src/state/settings";
import { loadStores } from "./src/state/startUp";
import { colors } from "./src/utils/theme";

const Stack = createNativeStackNavigator();

const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.page } };
const ALL_SCREENS = { headerShown: false, fullScreenGestureEnabled: false };
// Handles are dragged right up to the screen's edge, where a swipe would otherwise go back.
const EDGE_TO_EDGE_DRAGS = { gestureEnabled: false };

export function App() {
  const { t } = useTranslation();
  const language = useSettings((settings) => settings.language);
  const systemLocales = useLocales();
  useEffect(() => applyLanguage(language), [language, systemLocales]);

  const isLoading = useDrawings(({ status }) => status === "loading");
  useEffect(() => void loadStores(), []);
  if (isLoading) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StatusBar style="dark" />
        <NavigationContainer theme={THEME} documentTitle={{ formatter: () => t("common.appName") }}>
          <Stack.Navigator screenOptions={ALL_SCREENS}>
            <Stack.Screen name="Home" component={HomeScreen} />
            <Stack.Screen name="Figures" component={FiguresScreen} />
            <Stack.Screen name="Lessons" component={LessonsScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="Edit" component={EditScreen} options={EDGE_TO_EDGE_DRAGS} />
            <Stack.Screen name="Trace" component={TraceScreen} options={EDGE_TO_EDGE_DRAGS} />
            <Stack.Screen name="Timelapse" component={TimelapseScreen} />
          </Stack.Navigator>
        </NavigationContainer>
        <NoticeHost />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
