import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { Provider as StoreProvider } from "react-redux";

import ThemeProvider from "@/components/providers/ThemeProvider";
import ToastProvider from "@/components/providers/ToastProvider";
import { useAppLaunch } from "@/hooks/useAppLaunch";
import { ServicesContext } from "@/hooks/useServices";
import ErrorBoundary from "@/screens/Error/ErrorBoundary";
import ErrorScreen from "@/screens/Error/ErrorScreen";

const AppProviders = ({ services, children }) => {
    const { store, error, retryLaunch } = useAppLaunch(services);

    if (error) {
        return (
            <ErrorScreen
                title="Your data could not be opened"
                error={error}
                onRetry={retryLaunch}
            />
        );
    }
    if (!store) return null;

    return (
        <GestureHandlerRootView style={styles.root}>
            <ErrorBoundary>
                <ServicesContext value={services}>
                    <StoreProvider store={store}>
                        <ThemeProvider>
                            <ToastProvider>{children}</ToastProvider>
                        </ThemeProvider>
                    </StoreProvider>
                </ServicesContext>
            </ErrorBoundary>
        </GestureHandlerRootView>
    );
};

const styles = StyleSheet.create({
    root: { flex: 1 }
});

export default AppProviders;
