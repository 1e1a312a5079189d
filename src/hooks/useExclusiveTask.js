import { useRef, useState } from "react";

/** Returns { isRunning, runTask }. runTask(task) is ignored until the last task settles. */
export const useExclusiveTask = () => {
    const [isRunning, setIsRunning] = useState(false);
    // A second tap can arrive before isRunning has rendered.
    const isRunningRef = useRef(false);

    const runTask = async (task) => {
        if (isRunningRef.current) return;

        isRunningRef.current = true;
        setIsRunning(true);
        try {
            await task();
        } finally {
            isRunningRef.current = false;
            setIsRunning(false);
        }
    };

    return { isRunning, runTask };
};
