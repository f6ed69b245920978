export interface ObjectStorage {}
