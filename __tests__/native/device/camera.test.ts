import ImageEditor from '@react-native-community/image-editor';
import {Image} from 'react-native';
import {launchCamera} from 'react-native-image-picker';
import {request} from 'react-native-permissions';
import {camera} from '@/services/device/camera';
import {files} from '@/services/device/files';
import {images} from '@/services/device/images';
import {cached, onPlatforms} from './onPlatforms';

jest.mock('@dr.pogodin/react-native-fs', () => require('./nativeFs'));
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('react-native-image-picker', () => ({launchCamera: jest.fn()}));
jest.mock('@react-native-community/image-editor', () => ({
  cropImage: jest.fn(),
}));

onPlatforms(os => {
  test.each([
    ['denied', 'denied'],
    ['blocked', 'denied'],
    ['unavailable', 'unavailable'],
  ])('with permission %s the camera stays shut', async (permission, status) => {
    request.mockResolvedValue(permission);
    expect(await camera.capture()).toEqual({status});
    expect(request).toHaveBeenCalledWith(`${os}.permission.CAMERA`);
    expect(launchCamera).not.toHaveBeenCalled();
  });

  test('the picker reports its failures by resolving', async () => {
    request.mockResolvedValue('granted');
    launchCamera
      .mockResolvedValueOnce({didCancel: true})
      .mockResolvedValueOnce({errorCode: 'camera_unavailable'})
      .mockResolvedValueOnce({
        errorCode: 'others',
        errorMessage: 'Activity error',
      });
    expect(await camera.capture()).toEqual({status: 'cancelled'});
    expect(await camera.capture()).toEqual({status: 'unavailable'});
    await expect(camera.capture()).rejects.toThrow('Activity error');
  });

  test('a photo is moved out of the cache, and only iOS has confirmed it', async () => {
    request.mockResolvedValue('granted');
    const uri = cached('rn_image_picker_lib_temp_1.jpg', 'photo');
    launchCamera.mockResolvedValue({assets: [{uri, type: 'image/jpg'}]});
    const {photo, confirmed} = await camera.capture();
    await photo.copyTo('tmp/photo');
    expect(await files.size('tmp/photo')).toBe(5);
    expect(confirmed).toBe(os === 'ios');
  });

  test('a conversion takes the whole upright image, scaled by area', async () => {
    await files.write('tmp/heic', Buffer.from('heic'));
    jest.spyOn(Image, 'getSize').mockResolvedValue({width: 3000, height: 4000});
    ImageEditor.cropImage.mockResolvedValue({
      uri: cached('cropped.jpg', 'a jpeg'),
    });
    await images.toJpeg('tmp/heic', 'tmp/jpeg', 120_000);
    expect(ImageEditor.cropImage.mock.lastCall[1]).toMatchObject({
      offset: {x: 0, y: 0},
      size: {width: 3000, height: 4000},
      displaySize: {width: 300, height: 400},
      format: 'jpeg',
    });
    expect(await files.size('tmp/jpeg')).toBe(6);
  });
});
