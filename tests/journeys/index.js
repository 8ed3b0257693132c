import { fasting } from "./fasting";
import { health } from "./health";
import { mood } from "./mood";
import { plan } from "./plan";
import { reminders } from "./reminders";
import { settings } from "./settings";
import { summary } from "./summary";
import { trends } from "./trends";

export const JOURNEYS = { mood, trends, summary, health, plan, fasting, reminders, settings };
