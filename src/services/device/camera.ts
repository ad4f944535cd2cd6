import {Platform} from 'react-native';
import {launchCamera} from 'react-native-image-picker';
import {PERMISSIONS, request, RESULTS} from 'react-native-permissions';
import {fromUri, moveIn} from './disk';
import type {Camera} from './types';

/** Enough for the smallest print on a receipt, at about 1 MB a photo. */
const MAX_SIDE = 3000;

export const camera: Camera = {
  async capture() {
    const ios = Platform.OS === 'ios';
    // The picker shows a black screen on iOS when the camera is denied.
    const permission = await request(
      ios ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA,
    );
    if (permission !== RESULTS.GRANTED) {
      const absent = permission === RESULTS.UNAVAILABLE;
      return {status: absent ? 'unavailable' : 'denied'};
    }

    const {didCancel, errorCode, errorMessage, assets} = await launchCamera({
      mediaType: 'photo',
      maxWidth: MAX_SIDE,
      maxHeight: MAX_SIDE,
      quality: 0.8,
      presentationStyle: 'fullScreen',
    });
    if (didCancel) {
      return {status: 'cancelled'};
    }
    if (errorCode === 'camera_unavailable') {
      return {status: 'unavailable'};
    }
    const uri = assets?.[0]?.uri;
    if (!uri) {
      throw new Error(errorMessage ?? errorCode ?? 'The camera gave no photo');
    }
    return {
      status: 'taken',
      confirmed: ios,
      photo: {
        name: 'photo.jpg',
        size: null,
        copyTo: path => moveIn(fromUri(uri), path),
      },
    };
  },
};
