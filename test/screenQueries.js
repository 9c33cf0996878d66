import { screen } from '@testing-library/react-native';
import { escapeRegExp } from 'es-toolkit/string';

const createPrefixPattern = text => new RegExp(`^${escapeRegExp(text)}`);

export const getHeading = name => screen.getByRole('heading', { name });

export const getOption = name => screen.getByRole('radio', { name });

/** Query options that also find what a screen covers: a modal shows above every screen. */
export const INCLUDE_HIDDEN = { includeHiddenElements: true };

export const getButton = name => screen.getByRole('button', { name });

export const getSwitch = name => screen.getByRole('switch', { name });

export const queryButton = name => screen.queryByRole('button', { name });

/** The Recents rows whose label starts with `text`: the caller, then the outcome. */
export const queryRecentsRows = text =>
  screen.queryAllByLabelText(createPrefixPattern(text));

export const getNumberField = () => screen.getByLabelText('Phone number');
