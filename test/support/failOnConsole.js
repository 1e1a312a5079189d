import { format } from "node:util";

let messages;

beforeEach(() => {
    messages = [];
    for (const level of ["warn", "error"]) {
        jest.spyOn(console, level).mockImplementation((...parts) =>
            messages.push(format(...parts))
        );
    }
});

afterEach(() => {
    if (messages.length > 0)
        throw new Error(`Unexpected console output:\n${messages.join("\n")}`);
});
