// PLACEHOLDER
export type PushGateway = object;
