export type DateInputProps = {
  label: string;
  value: Date;
  onChange: (value: Date) => void;
  mode?: 'date' | 'time' | 'datetime';
  min?: Date;
  max?: Date;
};
