export const simulateLatency = async (delayMs) => {
    if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, delayMs));
};
