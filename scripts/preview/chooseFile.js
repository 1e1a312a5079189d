/** Clicks the button that opens the file picker, and picks a file that holds text. */
const chooseTextFile = async (page, buttonName, { name, text }) => {
    const [fileChooser] = await Promise.all([
        page.waitForEvent("filechooser"),
        page.getByRole("button", { name: buttonName }).click()
    ]);

    await fileChooser.setFiles({
        name,
        mimeType: "text/plain",
        buffer: Buffer.from(text)
    });
};

module.exports = { chooseTextFile };
