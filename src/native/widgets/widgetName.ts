/** The name of the generated Swift and Java types. A change removes the widgets that users added. */
export const WIDGET_NAME = 'DailyWork';
