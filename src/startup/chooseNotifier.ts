import type { Notifier } from "@/notifications";
import { createDeviceNotifier } from "@/notifications/deviceNotifier";

const notifier = createDeviceNotifier();

export const chooseNotifier = (): Notifier => notifier;
