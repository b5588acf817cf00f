import { colors } from '../constants/theme';
import { AppText } from './AppText';
import { Dialog } from './Dialog';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { VirtualList } from './VirtualList';

/** @typedef {{value: any, label: string, description?: string, icon?: string}} Option */

const MAX_UNVIRTUALISED_OPTION_COUNT = 20;

/** One choice of several. */
export function OptionRow({ option, isChecked, isLast, onPress }) {
  return (
    <ListRow
      role="radio"
      aria-checked={isChecked}
      icon={option.icon}
      isLast={isLast}
      onPress={onPress}
      trailing={isChecked && <Icon name="checkmark" color={colors.accent} />}
    >
      <AppText weight={isChecked ? 'semibold' : 'regular'} color={isChecked ? colors.accent : colors.text}>
        {option.label}
      </AppText>
      {Boolean(option.description) && (
        <AppText variant="caption" color={colors.textSecondary}>
          {option.description}
        </AppText>
      )}
    </ListRow>
  );
}

/** Closes, then reports the chosen option's value. */
export function OptionDialog({ title, icon, options, value, onSelect, onClose }) {
  const isLong = options.length > MAX_UNVIRTUALISED_OPTION_COUNT;
  const getOptionKey = (option) => String(option.value);

  function renderOption({ item: option, index }) {
    return (
      <OptionRow
        key={isLong ? undefined : getOptionKey(option)}
        option={option}
        isChecked={option.value === value}
        isLast={index === options.length - 1}
        onPress={() => {
          onClose();
          onSelect(option.value);
        }}
      />
    );
  }

  return (
    <Dialog title={title} icon={icon} onClose={onClose} body={isLong ? 'list' : 'rows'}>
      {isLong ? (
        <VirtualList
          data={options}
          keyExtractor={getOptionKey}
          renderItem={renderOption}
          initialScrollIndex={Math.max(0, options.findIndex((option) => option.value === value) - 2)}
        />
      ) : (
        options.map((item, index) => renderOption({ item, index }))
      )}
    </Dialog>
  );
}
