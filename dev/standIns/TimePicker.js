const INPUT_STYLE = {alignSelf: 'center', fontSize: 24, padding: 8};

export default function TimePicker({time, onChange}) {
  return (
    <input
      type="time"
      aria-label="שעה"
      defaultValue={time}
      style={INPUT_STYLE}
      onChange={({target}) => target.value && onChange(target.value)}
    />
  );
}
