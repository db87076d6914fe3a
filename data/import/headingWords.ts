/**
 * What people call the columns of a diary, separated by spaces. Letter case and
 * accents do not count. Where two columns compete, the earlier word wins.
 */
export const HEADING_WORDS = {
    date: "fulldate localdate date entrydate datetime dateandtime datum fecha data dato päivämäärä pvm tarih tanggal ngày дата ημερομηνία תאריך تاريخ 日期 日付 날짜 timestamp zeitstempel createdat",
    year: "year jahr année año anno ano jaar rok år vuosi yıl год 年 년",
    month: "month monat mois mes mese maand miesiąc månad måned kuukausi ay месяц 月 월",
    day: "day tag jour día giorno dag dzień den päivä gün день 日 일",
    week: "week weekday dayofweek dow wk kw woche wochentag semaine semana settimana tydzień vecka uge viikko hafta неделя 星期 曜日 요일",
    time: "time localtime entrytime timeofday partofday uhrzeit zeit tageszeit heure hora horário ora orario tijd tid klockslag aika čas czas godzina saat waktu время 时间 時間 時刻 시간 hour stunde",
    minute: "minute minuto minuut minuta",
    rowNumber: "id no nr num number index row entry entryid uuid unnamed",
    mood: "mood moods stimmung laune befinden humeur moral humor ánimo estadodeánimo umore stemming nastrój samopoczucie nálada humör mående mieliala hangulat dispoziție ruhhali suasanahati tâmtrạng настроение настрій διάθεση מצברוח مزاج 心情 気分 기분 happiness wellbeing valence",
    /** These mean the mood only in a heading that says nothing else, unlike "Sleep score". */
    rating: "rating rate score level value answer grade scale overall average avg general day daily today my the your of out to how was bewertung wert nota puntuación valoración voto cijfer ocena оценка 评分 評価 점수",
    feelings:
        "feelings feeling feel felt emotions emotion gefühl gefühle ressenti sentiment sentimiento sentimento emoción emociones emoção emoções emozione emozioni emotie gevoel emocje uczucia känsla tunne duygu эмоции чувства 情绪 感情 감정",
    intensity: "intensity",
    tags: "tags tag tagnames activities activity habits labels factors aktivität aktivitäten activité activités actividad actividades atividade atividades attività activiteiten aktiviteter aktywności etiquetas tagi теги занятия 活动 标签 活動 タグ 활동 태그",
    title: "notetitle title titel titre título titolo tytuł заголовок 标题 タイトル 제목",
    note: "note notes comment comments journal diary text entry thoughts description remarks reason memo notiz notizen kommentar bemerkung gedanken tagebuch commentaire remarque nota notas comentario observações diario commento appunti notitie opmerking notatka notatki uwagi poznámka anteckning muistiinpanot not notlar catatan заметка заметки комментарий 备注 日记 メモ 日記 메모 일기",
    hours: "h hr hrs hours std stunden heures horas ore uur uren godziny timmar часы 小时",
    duration:
        "sleep slept nap duration screen spent schlaf dauer sommeil durée sueño sono sonno slaap sen sömn сон 睡眠 수면",
    /** A time on the clock that is not the time of the check-in. */
    otherTime:
        "bed bedtime wake woke wakeup asleep start end sunrise sunset bett aufgestanden coucher réveil",
    /** Things that people count or grade, and that are not their mood. */
    measure:
        "steps weight water coffee coffees caffeine alcohol drinks cigarettes calories kcal exercise workout energy stress anxiety pain focus productivity stressed anxious tired energetic productive focused rested hungry quality appetite weather temperature distance km kg miles minutes mins pages count amount price cost schritte gewicht kaffee energie wetter pas poids café pasos peso energía passi",
};

/** How a form asks for the mood. A heading may go on after these words. */
export const MOOD_QUESTIONS =
    "how are you,how do you feel,how did you feel,how do i feel,how am i,how i feel,how was your day,how was my day,how was today,how is your day,rate your day,how happy,wie geht es,wie gehts,wie geht s,wie fühlst du,wie fühle ich,wie war dein tag,comment ça va,comment vas tu,comment te sens tu,comment vous sentez,cómo estás,cómo te sientes,cómo me siento,cómo fue tu día,como você está,como você se sente,como foi seu dia,come stai,come ti senti,hoe gaat het,hoe voel je,jak się czujesz,hur mår du,как дела,как прошёл день";

export type HeadingKind = keyof typeof HEADING_WORDS;
