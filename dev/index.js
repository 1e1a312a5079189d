import { registerRootComponent } from "expo";
import { Platform } from "react-native";

import App from "@/App";

import { applyScenario } from "./scenarios";

// Each environment imports modules that the other cannot load.
const { environment } =
    Platform.OS === "web"
        ? require("./browser/environment")
        : require("./phoneEnvironment");

const services = applyScenario(environment);

const Root = () => <App services={services} wrapper={environment.wrapper} />;

registerRootComponent(Root);
