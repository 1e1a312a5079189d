// The error messages of this module are shown to users.
import { BACKUP_VERSION, backupSchema } from "./backupSchema";
import { describeBackupIssue, getFallbackMessage } from "./describeBackupIssue";

const BYTE_ORDER_MARK_PATTERN = /^\uFEFF/;

/** Returns the text of a backup file. It holds no entitlement and no notificationId. */
export const formatBackup = ({ places, settings, nights, plans, reminders }) =>
    JSON.stringify({
        version: BACKUP_VERSION,
        places,
        settings,
        nights,
        plans,
        reminders: reminders.map(({ notificationId, ...reminder }) => reminder)
    });

const parseJson = (text) => {
    try {
        return JSON.parse(text.replace(BYTE_ORDER_MARK_PATTERN, ""));
    } catch (cause) {
        throw new Error("This file is not a Sunwake backup, or it is incomplete.", {
            cause
        });
    }
};

const assertSupportedVersion = (version) => {
    if (typeof version !== "number") {
        throw new Error("This file is not a Sunwake backup: it has no version number.");
    }
    if (version !== BACKUP_VERSION) {
        throw new Error(
            `This backup has version ${version}, and this app reads version ${BACKUP_VERSION}. An update of Sunwake may open it.`
        );
    }
};

/**
 * Returns { version, places, settings, nights, plans, reminders } without unknown keys and
 * with defaults for missing optional fields. Throws on the first invalid value.
 */
export const parseBackup = (text) => {
    const content = parseJson(text);

    assertSupportedVersion(content?.version);
    const { data, error } = backupSchema.safeParse(content, {
        error: getFallbackMessage
    });

    if (error) throw new Error(describeBackupIssue(error.issues[0], content));
    return data;
};
