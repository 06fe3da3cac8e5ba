/** Each month's names and short forms, January first. */
export const monthNames = [
  'january jan januar jänner janvier janv enero ene janeiro gennaio gen januari ocak styczeń',
  'february feb februar février févr fév febrero fevereiro fev febbraio februari şubat luty',
  'march mar märz mär mrz mars marzo março maart mrt mart marzec',
  'april apr avril avr abril abr aprile nisan kwiecień',
  'may mai mayo maio maggio mag mei mayıs maj',
  'june jun juni juin junio junho giugno giu haziran czerwiec',
  'july jul juli juillet juil julio julho luglio lug temmuz lipiec',
  'august aug août agosto ago augustus ağustos sierpień',
  'september sept sep septembre septiembre setembro set settembre eylül wrzesień',
  'october oct oktober okt octobre octubre outubro out ottobre ott ekim październik',
  'november nov novembre noviembre novembro kasım listopad',
  'december dec dezember dez décembre déc diciembre dic dezembro dicembre aralık grudzień',
].map(names => names.split(' '));

export const seasons = ['spring', 'summer', 'autumn', 'fall', 'winter'];

export const presentWords =
  `present day,presently,presente,present,currently,current,now,today,date,ongoing,still working,heute,aktuell,jetzt,laufend,présent,aujourd'hui,aujourd’hui,ce jour,en cours,actuellement,actuel,la actualidad,actualidad,actualmente,actual,la fecha,atualmente,atual,o momento,oggi,attuale,in corso,heden,obecnie,nadal,halen,günümüz,devam ediyor,prezent`.split(
    ',',
  );

export const untilWords =
  'to till,up to,upto,to the,to,till,til,until,through,thru,and,bis,à,au,ad,a,al,hasta,até,tot,do'.split(
    ',',
  );

export const sinceWords =
  'since,from,between,seit,von,ab,depuis,desde,dal,sinds,od'.split(',');
