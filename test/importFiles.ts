/** Invented records in the layouts that other apps export. */

export const FUELIO_FILE = [
  '"## Vehicle"',
  "Name,Description,DistUnit,FuelUnit,Plate,Make,Model,TankCount,Tank1Type,Tank2Type,Tank1Capacity,Tank2Capacity,FuelUnitTank2",
  "Panda,,0,4,AB123CD,Fiat,Panda,2,500,100,12.0,35.0,0",
  '"## Log"',
  "Data,Odo (km),kg,Full,Price (optional),km/l (optional),latitude (optional),longitude (optional),City (optional),Notes (optional),Missed,TankNumber,FuelType,VolumePrice",
  "2026-03-20 18:05,20600.0,10.0,1,14.0,,0.0,0.0,Northgate,,0,1,501,1.4",
  "2026-03-10 08:30,20300.0,11.0,1,15.4,,0.0,0.0,,,0,1,0,1.4",
  "2026-03-01 09:00,20000.0,30.0,0,54.0,,0.0,0.0,,,0,2,110,1.8",
  '"## CostCategories"',
  "CostTypeID,Name,priority,color",
  "1,Servizio,0,",
  "7,Pedaggi,0,",
  "32,Purchase,0,",
  '"## Costs"',
  "CostTitle,Date,Odo,CostTypeID,Notes,Cost,isTemplate,isIncome",
  "Cambio olio,2026-03-12 10:00,20350,1,,80.0,0,0",
  "A1,2026-03-15 10:00,0,7,,4.5,0,0",
  "A1,2026-03-15 10:00,0,7,,4.5,0,0",
  "Monthly pass,2026-03-16 10:00,0,7,,40.0,1,0",
  "Car share,2026-03-17 10:00,0,7,,25.0,0,1",
  "Dealer,2026-02-01 10:00,0,32,,9000.0,0,0",
  '"## FavStations"',
  "NameBrand,Latitude,Longitude",
  "Northgate,0.0,0.0",
];

const UNUSED_FUELS = '"","0","0","0","No","","0","0","0","No"';

export const DRIVVO_FILE = [
  "##Refuelling",
  '"Odometer (km)","Date","Fuel","Price / L","Total cost","Volume","Filled tank completely","Second fuel","Price / L","Total cost","Volume","Filled tank completely" 2,"Third fuel","Price / L","Total cost","Volume","Filled tank completely" 3,"Fuel efficiency","Gas station","Reason","Notes"',
  '"5900","2026-05-20 17:00:00","LPG","0.9","36","40","Yes","Gasoline","1.5","15","10","No","","0","0","0","No","","Harbour","",""',
  `"5500","2026-05-10 08:00:00","Gasoline","1.5","30","20","Yes",${UNUSED_FUELS},"25,000 km/L","Northgate","","Holiday"`,
  `"5000","2026-05-01 08:00:00","Gasoline","1.5","45","30","Yes",${UNUSED_FUELS},"0 km/L","Northgate","",""`,
  "",
  "##Expense",
  '"Odometer (km)","Date","Total cost","Type of expense","Local expense","Reason","Notes"',
  '"0.0","2026-05-02 09:00:00","320.5","Insurance","","",""',
  "",
  "##Service",
  '"Odometer (km)","Date","Total cost","Type of service","Local service","Notes"',
  '"5600","2026-05-12 12:00:00","48","Oil Change","Corner Garage",""',
  '"5600","2026-05-12 12:00:00","12.5","Oil Filter","Corner Garage",""',
  '"5600","2026-05-12 12:00:00","60","Labor Cost","Corner Garage",""',
  "",
  "##Income",
  '"Odometer (km)","Date","Value","Type of income","Notes"',
  '"5700","2026-05-14 12:00:00","30","Ride",""',
];

export const FUELLY_FILE = [
  "car_name, model, mpg,  odometer, miles, gallons, price, city_percentage, fuelup_date, date_added, tags, notes, missed_fuelup, partial_fuelup",
  '"Wagon","Subaru Outback",0,30450.0,150,5,3.2,50,2026-04-20,2026-05-01 10:00:00,"","",0,1',
  '"Wagon","Subaru Outback",30,30300.0,300,10,3.199,50,2026-04-10,2026-05-01 10:00:00,"","",0,0',
  '"Wagon","Subaru Outback",0,30000.0,0,12,3.1,50,2026-04-01,2026-05-01 10:00:00,"","",0,0',
];

export const FUELLY_SERVICES_FILE = [
  "car_name, model, odometer, price, service_date, date_added, tags, service_type, sub_service_types, notes",
  '"Wagon","Subaru Outback",30400.0,5.50,2026-04-15,2026-05-01 10:00:00,"","service","car_wash",""',
  '"Wagon","Subaru Outback",30100.0,62.00,2026-04-05,2026-05-01 10:00:00,"","service","air_filter,engine_oil,wheel_bearing",""',
  '"Wagon","Subaru Outback",29900.0,8000.00,2026-03-30,2026-05-01 10:00:00,"","bought","",""',
];

export const SPRITMONITOR_FILE = [
  "Datum;Km-Stand;Teil-Km;Spritmenge;Kosten;Währung;Tankart;Reifen;Strecken;Fahrweise;Kraftstoff;Bemerkung;Verbrauch",
  '28.06.2026;43000,00;0,00;10,00;9,00;"EUR";1;1;14;2;21;"";0,00',
  '25.06.2026;42900,00;0,00;45,00;72,00;"EUR";3;1;14;2;1;"";0,00',
  '14.06.2026;40900,00;500,00;34,00;54,40;"EUR";1;1;14;2;1;"Autobahn";6,00',
  '14.06.2026;40400,00;400,00;20,00;0,00;"EUR";2;1;14;2;1;"";6,00',
  '01.06.2026;40000,00;700,00;42,50;68,00;"CHF";1;1;14;2;1;"";6,07',
];
