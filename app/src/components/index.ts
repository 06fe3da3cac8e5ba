export type { Action } from './action';
export { Icon, type IconName } from './Icon';
export { Logo } from './Logo';
export { chosenProps, keepFocusProps } from './platformProps';
export { Span, Text } from './Text';
export { Touchable, type TouchableProps } from './Touchable';

export { Button, type ButtonVariant } from './buttons/Button';
export { Chip } from './buttons/Chip';
export { ChipRow } from './buttons/ChipRow';
export { IconButton } from './buttons/IconButton';
export { LinkButton } from './buttons/LinkButton';
export { RoundAction } from './buttons/RoundAction';

export { CalendarSheet } from './calendar/CalendarSheet';
export { DateRangeSheet } from './calendar/DateRangeSheet';
export type { DayRange } from './calendar/MonthCalendar';

export { CodeField } from './fields/CodeField';
export { DateField } from './fields/DateField';
export { Field, getInputHeight, type FieldProps } from './fields/Field';
export { FieldBox } from './fields/FieldBox';
export { FieldError } from './fields/FieldError';
export { FieldFrame } from './fields/FieldFrame';
export { matchesTyped } from './fields/matchesTyped';
export { PickerBox } from './fields/PickerBox';
export { RemovableTag } from './fields/RemovableTag';
export { SearchBox } from './fields/SearchBox';
export { SelectField } from './fields/SelectField';
export { Stepper } from './fields/Stepper';
export { TagField } from './fields/TagField';
export { TextEntry, type TextEntryProps } from './fields/TextEntry';

export { useAnnouncement } from './hooks/useAnnouncement';
export { useHasBeenTrue } from './hooks/useHasBeenTrue';
export { useKeyboardHeight } from './hooks/useKeyboardHeight';
export { useLargeText } from './hooks/useLargeText';
export { useNarrowWindow } from './hooks/useNarrowWindow';
export { useReduceMotion } from './hooks/useReduceMotion';
export { useWideWindow } from './hooks/useWideWindow';

export { Avatar } from './labels/Avatar';
export { Dot } from './labels/Dot';
export { IconTile } from './labels/IconTile';
export { MetaItem } from './labels/MetaItem';
export { Pill } from './labels/Pill';
export { SectionLabel } from './labels/SectionLabel';
export { Tag } from './labels/Tag';

export { Card } from './layout/Card';
export { Columns } from './layout/Columns';
export { Divider } from './layout/Divider';
export type { DockItem } from './layout/DockTab';
export { FooterBar } from './layout/FooterBar';
export { Inline } from './layout/Inline';
export { List } from './layout/List';
export { Screen } from './layout/Screen';
export { ScrollBody } from './layout/ScrollBody';
export { SectionTabs } from './layout/SectionTabs';
export { TabDock } from './layout/TabDock';
export { TopBar } from './layout/TopBar';

export { Dialog } from './overlays/Dialog';
export { MenuSheet, type MenuItem } from './overlays/MenuSheet';
export { OptionSheet, type Option } from './overlays/OptionSheet';
export { Sheet } from './overlays/Sheet';

export { CheckboxRow } from './rows/CheckboxRow';
export { FileRow } from './rows/FileRow';
export { GroupItem } from './rows/GroupItem';
export { Row } from './rows/Row';
export { RowGroup } from './rows/RowGroup';
export { Switch, SwitchRow } from './rows/SwitchRow';
export { TimelineItem } from './rows/TimelineItem';

export { Banner } from './states/Banner';
export { CardsDrawing } from './states/CardsDrawing';
export { EmptyState } from './states/EmptyState';
export { ErrorState } from './states/ErrorState';
export { ProgressBar } from './states/ProgressBar';
export { Bone, Skeleton } from './states/Skeleton';
export { SkeletonRows } from './states/SkeletonRows';
