ALTER TABLE "branches" ADD COLUMN "state_checked" boolean DEFAULT true NOT NULL;--> statement-breakpoint
UPDATE "branches" SET state_checked = false;--> statement-breakpoint
-- A party's address used to take its GSTIN's state. These cities have no namesake in another state.
UPDATE "parties" SET state_code = cities.state_code FROM (VALUES
	('01', '{jammu}'::text[]),
	('02', '{shimla,simla}'::text[]),
	('03', '{ludhiana,amritsar,jalandhar,jullundur}'::text[]),
	('05', '{dehradun}'::text[]),
	('06', '{faridabad,gurugram,gurgaon}'::text[]),
	('07', '{delhi}'::text[]),
	('08', '{jaipur}'::text[]),
	('09', '{lucknow,kanpur,ghaziabad,agra,meerut,varanasi,banaras,benares,prayagraj,allahabad,noida,bareilly}'::text[]),
	('10', '{patna}'::text[]),
	('18', '{guwahati,gauhati}'::text[]),
	('19', '{kolkata,calcutta,howrah,asansol,siliguri}'::text[]),
	('20', '{dhanbad,ranchi,jamshedpur,tatanagar}'::text[]),
	('21', '{bhubaneswar,bhubaneshwar,cuttack,rourkela}'::text[]),
	('22', '{bhilai}'::text[]),
	('23', '{indore,bhopal,jabalpur,gwalior}'::text[]),
	('24', '{ahmedabad,amdavad,surat,vadodara,rajkot,gandhidham,vapi}'::text[]),
	('27', '{mumbai,bombay,pune,poona,nagpur,thane,pimpri-chinchwad,nashik,nasik,chhatrapati sambhajinagar,navi mumbai,solapur,sholapur,bhiwandi,kalyan,kolhapur}'::text[]),
	('29', '{bengaluru,bangalore,hubballi,hubli,mysuru,mysore,mangaluru,mangalore,belagavi,belgaum,kalaburagi,gulbarga}'::text[]),
	('30', '{panaji,panjim}'::text[]),
	('32', '{thiruvananthapuram,trivandrum,kochi,cochin,ernakulam,kozhikode,calicut,thrissur,trichur}'::text[]),
	('33', '{chennai,madras,coimbatore,kovai,madurai,tiruchirappalli,trichy,tiruppur,tirupur,salem,hosur,thoothukudi,tuticorin}'::text[]),
	('34', '{puducherry,pondicherry,pondy}'::text[]),
	('36', '{hyderabad,warangal}'::text[]),
	('37', '{visakhapatnam,vizag,vijayawada}'::text[])
) AS cities (state_code, names)
WHERE parties.gstin IS NOT NULL AND lower(parties.city) = ANY (cities.names) AND parties.state_code <> cities.state_code;
