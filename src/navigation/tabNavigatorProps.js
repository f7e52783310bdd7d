import { TabBar } from '../components/TabBar';

/** Shared by the main tabs and the client file's tabs. */
export const TAB_NAVIGATOR_PROPS = {
  tabBar: props => <TabBar {...props} />,
  screenOptions: { headerShown: false },
};
