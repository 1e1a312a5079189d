import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

import Notice from "./Notice";

/** A Notice that reports the result of an action, to a screen reader too. */
const ResultNotice = ({ title, message, isError = false, icon }) => {
    useEffect(() => {
        AccessibilityInfo.announceForAccessibility(`${title} ${message}`);
    }, [title, message]);

    return (
        <Notice
            accessible
            role={isError ? "alert" : "status"}
            icon={isError ? "alert-circle-outline" : icon}
            tone={isError ? "danger" : "accent"}
            title={title}
            message={message}
        />
    );
};

export default ResultNotice;
