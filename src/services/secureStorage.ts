// PLACEHOLDER
export type SecureStorage = object;
