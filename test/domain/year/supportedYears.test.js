import { monthParamSchema, yearParamSchema } from "@/domain/time/supportedDates";

test.each([1900, 2100])("accepts the year %i", (year) => {
    expect(yearParamSchema.parse(String(year))).toBe(year);
});

test.each(["1899", "2101", "", "2e3", "2027.5"])("rejects the year %j", (param) => {
    expect(yearParamSchema.safeParse(param).success).toBe(false);
});

test.each(["1900-01", "2100-12"])("accepts the month %s", (month) => {
    expect(monthParamSchema.parse(month)).toBe(month);
});

test.each(["1899-12", "2101-01", "2027-00", "2027-13", "2027-4", "April"])(
    "rejects the month %s",
    (param) => {
        expect(monthParamSchema.safeParse(param).success).toBe(false);
    }
);
