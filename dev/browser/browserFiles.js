export const browserFiles = {
    shareTextFile: async ({ name, mimeType, text }) => {
        const link = document.createElement("a");

        link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
        link.download = name;
        link.click();
    },

    pickFile: () =>
        new Promise((resolve) => {
            const input = document.createElement("input");

            input.type = "file";
            input.addEventListener("cancel", () => resolve(null));
            input.addEventListener("change", () => {
                const [file] = input.files;
                resolve({
                    name: file.name,
                    sizeBytes: file.size,
                    readText: () => file.text()
                });
            });
            input.click();
        })
};
