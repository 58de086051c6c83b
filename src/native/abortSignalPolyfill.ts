// p-queue calls `throwIfAborted`, which neither React Native nor Expo defines.
// eslint-disable-next-line no-restricted-properties -- This is the definition.
AbortSignal.prototype.throwIfAborted ??= function throwIfAborted(this: AbortSignal): void {
  // React Native's signals have no `reason`.
  if (this.aborted) throw this.reason ?? new Error('The operation was aborted');
};
