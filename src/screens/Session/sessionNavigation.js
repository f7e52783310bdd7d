export function returnToToday(navigation) {
  // A request can finish after the counsellor has moved on to another screen.
  if (navigation.isFocused()) {
    navigation.popTo('Tabs', { screen: 'Today' });
  }
}
