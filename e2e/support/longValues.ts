export const LONG_NAME = "Kahramanmaraş Onikişubat Motorlu Araçlar";
export const LONG_CAPTION = "Yeni hibrit SUV ailesi bu hafta sonu test sürüşü için showroomumuzda";
