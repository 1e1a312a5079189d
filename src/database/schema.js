// After a change here, run `npm run database:generate`.
import { integer, real, sqliteTable, text } from "drizzle-orm/sqlite-core";

export const places = sqliteTable("places", {
    id: text().primaryKey(),
    name: text().notNull(),
    lat: real().notNull(),
    lng: real().notNull(),
    timeZone: text().notNull(),
    createdAt: text().notNull()
});

export const settings = sqliteTable("settings", {
    id: integer().primaryKey(),
    selectedPlaceId: text(),
    theme: text().notNull(),
    reducedMotion: integer({ mode: "boolean" }).notNull(),
    hour24: integer({ mode: "boolean" }).notNull(),
    seasonMode: text().notNull(),
    cardOrder: text({ mode: "json" }).notNull(),
    hiddenCards: text({ mode: "json" }).notNull(),
    wakeTimes: text({ mode: "json" }).notNull(),
    driftHintShownDate: text(),
    isDriftHintDismissed: integer({ mode: "boolean" }).notNull(),
    dailyReminders: text({ mode: "json" }).notNull()
});

export const nights = sqliteTable("nights", {
    id: text().primaryKey(),
    date: text().notNull(),
    bedtime: text(),
    wakeTime: text(),
    quality: integer(),
    awakenings: integer(),
    note: text(),
    timeZone: text(),
    updatedAt: text().notNull()
});

export const plans = sqliteTable("plans", {
    id: text().primaryKey(),
    currentWake: text().notNull(),
    targetWake: text().notNull(),
    stepMin: integer().notNull(),
    daysPerStep: integer().notNull(),
    startDate: text().notNull(),
    state: text().notNull(),
    restarts: integer().notNull(),
    pausedDate: text(),
    baselineDurationMin: real()
});

export const reminders = sqliteTable("reminders", {
    eventKey: text().primaryKey(),
    leadDays: integer().notNull(),
    notificationId: text(),
    enabled: integer({ mode: "boolean" }).notNull()
});

export const entitlement = sqliteTable("entitlement", {
    id: integer().primaryKey(),
    plus: integer({ mode: "boolean" }).notNull(),
    productId: text(),
    kind: text(),
    expiresAt: text(),
    lastCheckedAt: text().notNull()
});
