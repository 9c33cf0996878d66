import { fireEvent, screen } from '@testing-library/react-native';
import { escapeRegExp } from 'es-toolkit/string';
import { actAndSettle } from './renderApp';

const startingWith = text => new RegExp(`^${escapeRegExp(text)}`);

export const getHeading = name => screen.getByRole('heading', { name });

export const getChoice = name => screen.getByRole('radio', { name });

/** Query options that also find what a screen covers: a modal shows above every screen. */
export const INCLUDE_HIDDEN = { includeHiddenElements: true };

export const getButton = name => screen.getByRole('button', { name });

export const getSwitch = name => screen.getByRole('switch', { name });

export const queryButton = name => screen.queryByRole('button', { name });

/** The Recents rows whose label starts with `text`: the caller, then the outcome. */
export const queryRecentsRows = text =>
  screen.queryAllByLabelText(startingWith(text));

/** Performs the accessibility action `actionName` on `element`, as TalkBack would. */
export const performAction = (element, actionName) =>
  actAndSettle(() => {
    fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } });
  });
