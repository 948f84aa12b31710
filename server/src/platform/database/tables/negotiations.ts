


export type NegotiationTables = object;
