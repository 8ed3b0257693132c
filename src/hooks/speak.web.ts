/** In a browser, the roles of the toasts and of a field's message do this. */
export function speak(_message: string): void {}
