export { createDeviceNotifier as chooseNotifier } from "@/notifications/deviceNotifier";
