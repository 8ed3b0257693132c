/** Asked before something that cannot be taken back; `action` labels the button that goes ahead. */
export type Question = { title: string; message: string; action: string };
