import { AppRegistry } from 'react-native';
import TrackPlayer from 'react-native-track-player';
import { name as appName } from './app.json';
import { App } from './src/App';
import { handleRemoteControls } from './src/native/audioPlayer';
import { createNativeServices } from './src/native/createNativeServices';

const services = createNativeServices(process.env.APTO_API_URL);

AppRegistry.registerComponent(appName, () => () => <App services={services} />);
TrackPlayer.registerPlaybackService(() => handleRemoteControls);
