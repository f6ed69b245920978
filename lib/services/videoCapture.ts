export interface VideoCapture {}
