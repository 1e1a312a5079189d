import { createAction } from "@reduxjs/toolkit";

/** Carries { places, settings, nights, plans, reminders }, at launch and after a restore. */
export const userDataLoaded = createAction("userDataLoaded");
