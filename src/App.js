import { ExpoRoot } from "expo-router";
import * as SplashScreen from "expo-splash-screen";

import AppProviders from "./AppProviders";

const routeContext = require.context("../app");

// useAppLaunch hides the splash screen once the database is loaded.
SplashScreen.preventAutoHideAsync();

/** `wrapper` is an optional component that surrounds the routes, inside the providers. */
const App = ({ services, wrapper }) => (
    <AppProviders services={services}>
        <ExpoRoot context={routeContext} wrapper={wrapper} />
    </AppProviders>
);

export default App;
