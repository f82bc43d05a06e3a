import { Component, createElement } from 'react';
import { View } from 'react-native';

/** The native calls behind every `MapView`. */
export const nativeMap = {
  takeSnapshot: jest.fn(),
  getMapBoundaries: jest.fn(),
  setRegion: jest.fn(),
};

export default class MapView extends Component {
  takeSnapshot = nativeMap.takeSnapshot;
  getMapBoundaries = nativeMap.getMapBoundaries;
  setRegion = nativeMap.setRegion;

  render() {
    return createElement(View, { ...this.props, testID: 'map-view' });
  }
}

export const Marker = (props) => createElement(View, { ...props, testID: 'map-marker' });

export const Polyline = (props) => createElement(View, { ...props, testID: 'map-polyline' });
