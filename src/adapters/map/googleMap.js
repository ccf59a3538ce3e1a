import GoogleMapView from './GoogleMapView.js';
import GoogleMarker from './GoogleMarker.js';
import GooglePolyline from './GooglePolyline.js';

export const googleMap = { MapView: GoogleMapView, Marker: GoogleMarker, Polyline: GooglePolyline };
