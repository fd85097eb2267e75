// The entry of a debug build that runs on a phone with the subscription fake. The developer menu switches the plan.
import { AppRegistry, DevSettings } from 'react-native';
import TrackPlayer from 'react-native-track-player';
import { name as appName } from '../app.json';
import { App } from '../src/App';
import { handleRemoteControls } from '../src/native/audioPlayer';
import { createNativeServices } from '../src/native/createNativeServices';
import { CONTROL_OPTIONS, createControls } from './standIns/controls';
import { createSubscriptionFake } from './standIns/subscriptionFake';

const controls = createControls();
const nativeServices = createNativeServices(process.env.APTO_API_URL);
const services = { ...nativeServices, subscriptions: createSubscriptionFake(controls, nativeServices.device) };

for (const subscription of CONTROL_OPTIONS.subscription) {
  DevSettings.addMenuItem(`Subscription: ${subscription}`, () => controls.mergeValue({ subscription }));
}
AppRegistry.registerComponent(appName, () => () => <App services={services} />);
TrackPlayer.registerPlaybackService(() => handleRemoteControls);
