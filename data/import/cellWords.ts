// What people write in the cells of a diary, separated by commas. Letter case
// and accents do not count.
import type { Mood } from "@/domain/entities/moodEntry";

export const YES_WORDS =
    "yes,y,true,t,x,done,checked,✓,✔,☑,✅,○,〇,ja,j,wahr,waar,oui,vrai,sí,sim,s,vero,verdadero,verdadeiro,tak,prawda,ano,igen,kyllä,evet,ya,da,да,так,истина,是,有,はい,あり,예,네";

export const NO_WORDS =
    "no,n,false,f,unchecked,✗,✘,☐,❌,×,nein,falsch,nee,onwaar,non,faux,não,falso,nie,fałsz,ne,nem,nej,nei,ei,hayır,tidak,nu,нет,ні,ложь,否,无,いいえ,なし,아니오";

/** These say how much or how good, and mean nothing without their column's name. */
export const GRADE_WORDS =
    "none,some,little,a little,a lot,lots,very low,low,medium,med,mid,moderate,high,very high,mild,severe,light,heavy,strong,weak,maybe,partly,keine,wenig,niedrig,viel,hoch,leicht,stark,faible,élevé,bajo,baja,medio,media,alto,alta,baixo,basso,poco,mucho,laag,hoog";

/** In the order in which they come. */
export const PARTS_OF_DAY = [
    "morning,am,morgen,morgens,früh,vormittag,matin,mañana,manhã,mattina,mattino,ochtend,rano,morgon,утро,早上,上午,朝,아침",
    "noon,midday,mid,lunch,mittag,mittags,midi,mediodía,中午,昼,점심",
    "afternoon,pm,nachmittag,nachmittags,après-midi,tarde,pomeriggio,middag,popołudnie,下午,오후",
    "evening,eve,abend,abends,soir,sera,avond,wieczór,kväll,вечер,晚上,夕方,저녁",
    "night,nacht,nachts,nuit,noche,noite,notte,noc,natt,ночь,夜,밤",
];

/** Names for a level of mood. */
export const LEVEL_WORDS: Record<Mood, string> = {
    great: "great,rad,very good,really good,extremely good,excellent,amazing,awesome,fantastic,wonderful,very positive,very pleasant,super,sehr gut,très bien,génial,muy bien,excelente,increíble,muito bem,muito bom,ótimo,alla grande,molto bene,ottimo,benissimo,heel goed,geweldig,wspaniale,świetnie,отлично,很好,最高,很棒,非常好,とても良い,매우 좋음,최고,jättebra,mycket bra,výborně,skvěle,çok iyi,harika,sangat baik,чудово,ممتاز,😆,😂,😀,😃,😄,😁,😍,🤩,🥰,🥳",
    good: "good,pretty good,positive,pleasant,slightly pleasant,gut,bien,bon,bonne,bueno,bem,bom,bene,buono,goed,dobrze,bra,iyi,хорошо,好,良い,좋음,不错,dobře,fajn,godt,hyvä,baik,positivo,positif,positiv,добре,جيد,إيجابي,😎,🤗,😇,👍,🙂,😊,☺,😌,:),:-)",
    okay: "okay,ok,meh,fine,fair,alright,neutral,normal,average,so-so,so so,mixed,mittel,geht so,moyen,bof,neutre,regular,neutro,más o menos,così così,normale,neutraal,tak sobie,średnio,okej,нормально,一般,普通,보통,还行,not bad,sådär,ujde to,orta,biasa,netral,محايد,عادي,😴,🥱,🤔,😐,😑,😶,:|",
    low: "low,bad,poor,not good,not great,negative,unpleasant,slightly unpleasant,schlecht,mal,mauvais,mauvaise,malo,ruim,mau,male,slecht,źle,dåligt,kötü,плохо,不好,差,悪い,나쁨,špatně,dårlig,huono,buruk,negativo,négatif,negativ,погано,سيء,سلبي,😠,😤,😒,😰,😨,😥,😓,😣,🤒,👎,🙁,☹,😕,😟,😔,😞,:(,:-(",
    awful: "awful,very bad,really bad,extremely bad,very poor,very low,terrible,horrible,very negative,very unpleasant,sehr schlecht,lausig,très mal,muy mal,fatal,muito mal,péssimo,horrível,malissimo,molto male,heel slecht,okropnie,ужасно,很差,最悪,糟糕,매우 나쁨,최악,mycket dåligt,hrozně,çok kötü,berbat,sangat buruk,жахливо,🤬,😱,😢,😭,😫,😩,😖,😡",
};

/** Feelings, under the face that most often goes with them. */
export const FEELING_WORDS: Record<Mood, string> = {
    great: "very happy,excited,joyful,joy,elated,ecstatic,thrilled,delighted,euphoric,blissful,inspired,overjoyed,exhilarated,enthusiastic,empowered,amazed,awe,blessed,exuberant,in love,on top of the world,emocionado,emocionada,兴奋,begeistert",
    good: "happy,calm,content,relaxed,grateful,thankful,loved,rested,relieved,focused,proud,energetic,energized,playful,confident,hopeful,cheerful,pleased,peaceful,motivated,productive,optimistic,satisfied,comfortable,chill,cosy,cozy,mellow,at ease,at peace,settled,steady,serene,tranquil,balanced,grounded,carefree,safe,secure,accepted,included,supported,understood,valued,appreciated,respected,connected,loving,affectionate,compassionate,empathetic,fulfilled,accomplished,successful,determined,engaged,curious,interested,creative,eager,keen,alive,lively,upbeat,chirpy,chipper,glad,amused,silly,refreshed,energised,brave,sociable,moved,glücklich,zufrieden,fröhlich,entspannt,ruhig,heureux,heureuse,calme,feliz,contento,contenta,alegre,tranquilo,tranquila,felice,sereno,blij,dankbar,motiviert,détendu,joyeux,relajado,relajada,animado,animada,calmo,calma,mutlu,senang,bahagia,tenang,радость,счастье,спокойствие,开心,開心,高兴,快乐,平静,嬉しい,楽しい,행복,기쁨,평온,سعيد",
    okay: "tired,sleepy,bored,distracted,unsure,thoughtful,indifferent,confused,drowsy,groggy,sluggish,lazy,busy,hungry,surprised,pensive,reflective,nostalgic,wishful,challenged,conflicted,uncertain,ambivalent,blah,flat,quiet,hyper,müde,fatigué,fatiguée,cansado,cansada,stanco,stanca,moe,gelangweilt,aburrido,aburrida,yorgun,lelah,усталость,скука,累,无聊,疲れた,피곤,متعب",
    low: "sad,unhappy,down,anxious,worried,nervous,stressed,tense,uneasy,restless,overwhelmed,scared,numb,exhausted,drained,lonely,hurt,upset,disappointed,guilty,ashamed,irritable,irritated,annoyed,frustrated,angry,resentful,jealous,envious,rushed,pressured,edgy,on edge,jittery,frazzled,agitated,apprehensive,concerned,troubled,unsettled,dysregulated,afraid,frightened,fearful,shocked,insecure,vulnerable,embarrassed,discouraged,disheartened,discontented,disconnected,disengaged,unmotivated,apathetic,pessimistic,glum,melancholy,lost,empty,isolated,excluded,left out,rejected,homesick,trapped,stuck,fatigued,spent,burned out,burnt out,stressed out,sick,ill,unwell,grumpy,cranky,moody,peeved,mad,bitter,impatient,disgusted,repulsed,contempt,regret,regretful,fomo,sadness,fear,anger,disgust,worry,shame,guilt,traurig,gestresst,ängstlich,wütend,triste,stressé,anxieux,ansioso,ansiosa,estresado,enojado,verdrietig,genervt,erschöpft,einsam,énervé,en colère,estresada,enojada,preocupado,preocupada,estressado,irritado,arrabbiato,üzgün,sedih,marah,cemas,грусть,грустно,тревога,злость,难过,伤心,焦虑,生气,悲しい,不安,슬픔,불안,화남,حزين",
    awful: "very sad,depressed,miserable,hopeless,panicky,grieving,devastated,furious,terrified,panicked,helpless,worthless,heartbroken,despair,desperate,distraught,humiliated,enraged,livid,horrified,verzweifelt,déprimé,deprimido",
};

/** These stand before a mood or a feeling, and make it stronger. */
export const STRONGER_WORDS =
    "very,really,extremely,super,so,more,sehr,très,muy,muito,molto,heel,bardzo,очень";

/** These stand before a mood or a feeling, and leave its face as it is. */
export const MILDER_WORDS =
    "a bit,a little,bit,slightly,somewhat,mildly,fairly,quite,pretty,rather,mostly,kind of,kinda,feeling,etwas,eher,ganz,un peu,plutôt,assez,un poco,algo,bastante,um pouco";

/** Written in place of a mood. */
export const NO_MOOD_WORDS =
    "?,??,???,forgot,forgotten,missed,missing,skipped,unknown,none,no data,no entry,vergessen,oublié,olvidé";
