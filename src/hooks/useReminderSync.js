import { useCallback, useEffect, useRef } from "react";
import { useSelector } from "react-redux";

import { reconcileReminders } from "@/state/reconcileReminders";
import { selectReminderInputs } from "@/state/selectors/reminderSelectors";

import { useForegroundEffect } from "./useForegroundEffect";
import { useGuardedDispatch } from "./useGuardedDispatch";
import { useServices } from "./useServices";
import { useToast } from "./useToast";

const FAILURE_MESSAGE =
    "Your reminders could not be scheduled. Sunwake tries again when you next open it.";

/** Reconciles reminders at launch, on foreground and whenever one of their inputs changes. */
export const useReminderSync = () => {
    const { openSystemSettings } = useServices();
    const guardedDispatch = useGuardedDispatch();
    const showToast = useToast();
    const inputs = useSelector(selectReminderInputs);
    const lastRunRef = useRef(Promise.resolve());
    const isRunQueuedRef = useRef(false);
    const hasSucceededRef = useRef(false);

    const enqueueRun = useCallback(() => {
        const handlePermissionLost = () =>
            showToast({
                message: "Notifications are not allowed, so your reminders are off.",
                actionLabel: "Allow",
                onAction: openSystemSettings
            });

        // A run reads the state when it starts, so one queued run covers every request.
        if (isRunQueuedRef.current) return;
        isRunQueuedRef.current = true;

        // guardedDispatch never rejects, so a failure does not break the chain.
        lastRunRef.current = lastRunRef.current.then(async () => {
            isRunQueuedRef.current = false;
            hasSucceededRef.current = await guardedDispatch(
                reconcileReminders({
                    onPermissionLost: handlePermissionLost,
                    // A force stop on Android clears the alarms but not the pending list.
                    shouldRescheduleAll: !hasSucceededRef.current
                }),
                FAILURE_MESSAGE
            );
        });
    }, [guardedDispatch, openSystemSettings, showToast]);

    useEffect(enqueueRun, [enqueueRun, inputs]);
    useForegroundEffect(enqueueRun);
};
