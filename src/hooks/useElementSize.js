import { useCallback, useState } from "react";

/** Returns [{ width, height }, onLayout]. Both are 0 until the first layout. */
export const useElementSize = () => {
    const [size, setSize] = useState({ width: 0, height: 0 });

    const handleLayout = useCallback(({ nativeEvent }) => {
        const { width, height } = nativeEvent.layout;

        // A hidden screen can report a width of 0; its drawings keep their last size.
        if (width > 0) setSize({ width, height });
    }, []);

    return [size, handleLayout];
};
