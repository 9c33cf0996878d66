import { StyleSheet, Text } from 'react-native';
import { Avatar } from '../../../components/common/Avatar';
import { PersonRow } from '../../../components/common/PersonRow';
import { useColors } from '../../../hooks/useColors';
import { useRegionCode } from '../../../hooks/useRegionCode';
import { useDataStore } from '../../../store/StoreProvider';
import { formatNumber } from '../../../utils/phoneNumber';
import { formatNumberLabel } from '../../../utils/text';
import { findNameRange, findNumberRange } from '../matchRanges';

const HighlightedText = ({ text, range }) => {
  const colors = useColors();
  if (!range) {
    return text;
  }
  return (
    <>
      {text.slice(0, range.start)}
      <Text style={[styles.match, { color: colors.primary }]}>
        {text.slice(range.start, range.end)}
      </Text>
      {text.slice(range.end)}
    </>
  );
};

export const SuggestionRow = ({ contact, number, dialString, onDial }) => {
  const formattedNumber = formatNumber(number.raw, useRegionCode());
  const tag = useDataStore(
    state => state.contactTags[contact.id]?.tag ?? 'untagged',
  );
  const name = contact.displayName || formattedNumber;
  const typedDigits = dialString.replace('+', '');
  const nameRange = /^\d/.test(dialString) && findNameRange(name, typedDigits);
  const numberRange =
    typedDigits !== '' &&
    findNumberRange(formattedNumber, typedDigits, !nameRange);

  return (
    <PersonRow
      aria-label={`Call ${name}, ${formattedNumber}`}
      avatar={<Avatar name={contact.displayName} photoUri={contact.photoUri} />}
      title={<HighlightedText text={name} range={nameRange} />}
      subtitle={
        <>
          {formatNumberLabel(number.label)}
          {' · '}
          <HighlightedText text={formattedNumber} range={numberRange} />
        </>
      }
      tag={tag}
      onPress={() => onDial(number.raw)}
    />
  );
};

const styles = StyleSheet.create({
  match: { fontWeight: '700' },
});
