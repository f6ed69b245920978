export interface FleetMapProps {}
