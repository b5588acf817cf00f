chapter:
  en: Building (Planning) Regulations; B(P)R; building design rules; development intensity; barrier free access
  zh: 建築物(規劃)規例; 樓宇設計規定; 發展密度; 無障礙設計
provisions:
  s2:
    en: meaning of balcony; meaning of canopy; meaning of verandah; meaning of detached building; meaning of external air; meaning of open space; meaning of usable floor space
    zh: 露台定義; 簷篷定義; 外廊定義; 獨立建築物定義; 室外空氣定義; 空地定義; 實用樓面空間定義
  s3:
    en: balcony headroom; clear height of balcony; how high must balcony ceiling be; same as storey height
    zh: 露台淨高; 騎樓高度; 陽台淨空; 不低於所屬樓層
  s3A:
    en: window sill height; barrier at external wall opening; 1100 mm guard; solid lowest 150 mm; full height window railing; how high must window be from floor; fall protection at opening; low bay window guard; child climbing
    zh: 窗台高度; 外牆開口防護欄障; 1100毫米; 落地窗欄杆; 底部150毫米實心; 窗邊欄河要幾高; 防墮護欄; 臨空窗台防護高度; 防止攀爬或跌出
  s4:
    en: exhaust outlet over pavement; vent discharge height 2.5 m; fixture obstructs footpath; kitchen fan blowing at pedestrians; louvre height above street; hot air and fumes
    zh: 排氣口高度; 廢氣吹向行人路; 裝置阻街或造成滋擾; 抽氣扇出風口離地幾高; 排風口最低2.5米; 油煙噴向途人
  s5:
    en: building must have street access; landlocked site; access lane; plot with no road frontage; entry from public road; BD may require internal road
    zh: 樓宇須有通道連接街道; 地盤冇路入; 通道巷; 地塊不臨路; 出入通道; 可要求地盤內設通路
  s6:
    en: who decides street width; measuring road width
    zh: 街道闊度由誰決定; 量度路闊
  s7:
    en: how far can it project over street; architectural feature 500 mm; pipes and gutters; air-con frame or drying rack 750 mm; retractable awning; vent duct; 2.5 m clearance; overhang above pavement; condenser bracket sticking out; shop awning distance from kerb
    zh: 伸出街道幾多; 屋簷裝飾線; 外牆喉管; 冷氣機架晾衫架; 伸縮帳篷; 通風管道; 離地2.5米; 空調外機架外挑尺寸; 舖頭遮陽篷離路邊; 最多凸出幾多
  s10:
    en: canopy over footpath; canopy headroom 3.3 m or 5.5 m; maximum canopy projection; canopy drainage; entrance cover over pavement; clearance under canopy; one-tenth of street width or 3 m; 600 mm from kerb
    zh: 行人路簷篷淨高; 簷篷最多伸出幾多; 雨篷高度; 簷篷排水; 簷篷底離地幾高; 街闊十分一或3米; 雨棚挑出長度; 近馬路5.5米
  s12:
    en: door onto canopy; using canopy as terrace; access to top of canopy; walk out onto overhang
    zh: 開門通往簷篷; 簷篷當平台用; 雨篷頂可否開門出去; 外牆門口
  s13:
    en: balcony over street used as kitchen or toilet; verandah storeroom; convert overhanging balcony; bathroom or workshop on verandah
    zh: 騎樓改廚房廁所; 街道上露台用途限制; 外廊作貯物室; 臨街陽台改衞生間; 騎樓做工場
  s15:
    en: door swinging over pavement; outward opening gate; exit or transformer room door exception; can shop door open outwards; shutter or window projecting into street; below 2.5 m
    zh: 門向街外開; 閘門窗戶伸出行人路; 緊急出口火牛房門例外; 舖門可唔可以向外開; 外開門佔用人行道; 機房垃圾房門; 離地2.5米以下
  s18A:
    en: class A B C site; corner site; specified street 4.5 m; site classification; how many street frontages; two or three sides facing road; 40% or 60% of boundary
    zh: 甲類乙類丙類地盤; 地盤分類; 角地; 單邊地盤; 指明街道; 兩面或三面臨街; 街闊最少4.5米; 邊界四成六成; 地塊類別點分
  s19:
    en: site without specified street; BD determines height and plot ratio; narrow lane site intensity; plot on a lane under 4.5 m; unclassified site; how much can be built
    zh: 不臨指明街道的地盤; 由建築事務監督決定高度及地積比率; 窄巷地盤密度; 地盤唔屬甲乙丙類; 可以起幾高; 街闊不足4.5米
  s20:
    en: maximum site coverage; building footprint; podium 100% up to 15 m; domestic and non-domestic coverage; how much of the plot can be built on; tower coverage percentage; depends on height
    zh: 准許上蓋面積; 覆蓋率; 平台15米全覆蓋; 建築密度; 可以起幾多成地; 塔樓佔地比例; 住用非住用上蓋; 按樓高計
  s21:
    en: maximum plot ratio; how to calculate plot ratio; composite building formula; floor area ratio FAR; how much floor area can I build; development potential; shops below flats; permitted GFA
    zh: 准許地積比率; 地積比點計; 綜合用途建築物公式; 容積率; 塊地可以起幾多呎; 商住樓可建樓面; 住宅商業地積比上限
  s22:
    en: bonus plot ratio; setback dedicated for public passage; surrender for road widening; extra site coverage; extra GFA for giving up land; 20% cap; ground floor set back for pavement
    zh: 額外地積比率; 後移撥作公眾通道; 交地擴闊街道; 獎勵樓面; 退線換取面積; 容積率獎勵; 最多加兩成; 額外上蓋面積
  s23:
    en: how to calculate GFA; gross floor area; car park and plant room disregarded; measuring building height; site area excludes lane; does balcony or basement count; external wall thickness included; floor area exemptions
    zh: 總樓面面積點計; 建築面積; 停車場機房豁免計算; 量度建築物高度; 地盤面積不計後巷; 露台地庫計唔計面積; 外牆厚度; 計容面積; 不計容; 由街道平均水平量至屋頂
  s23A:
    en: hotel concession; hotel as non-domestic plot ratio; back of house GFA; converting hotel to other use; guesthouse floor area; laundry and staff canteen not counted; drop-off area
    zh: 酒店寬免; 旅館當非住用; 後勤設施不計樓面; 酒店改用途; 酒店地積比率; 洗衣房員工飯堂; 上落客區不計面積
  s24:
    en: minimum ceiling height; headroom 2.5 m; 2.3 m under beam; room height for flat or office; sloping ceiling; floor to ceiling; how low can a bedroom be; clearance below beam; habitable room headroom; attic lowest point 2 m
    zh: 樓底高度; 最低樓層高度; 陣底淨高; 住宅寫字樓淨高; 層高; 斜天花; 天花最矮幾多; 樓底最少2.5米; 梁下淨空2.3米; 睡房高度; 居室淨高要求; 斜頂最低2米
  s25:
    en: open space behind residential building; rear yard; 1.5 m from rear boundary; backyard size; rear setback; build over existing yard
    zh: 住用建築物空地; 後院天井; 距後面地界1.5米; 屋後要留幾多位; 後退地界; 改建不得縮減空地
  s26:
    en: setback on narrow street; 2.25 m from centre line; street under 4.5 m; how far back from a narrow road; building line; alley frontage
    zh: 窄街新樓後移; 距街道中線2.25米; 退縮; 街闊少於4.5米; 建築退線; 門前條路好窄
  s27:
    en: distance from cut slope; gap at toe of cutting; quarter of slope height; how close to hillside can I build; at least 2.5 m gap; cannot abut toe wall
    zh: 樓宇與削坡距離; 坡腳留空; 切削斜坡; 屋離山坡要幾遠; 最少2.5米; 坡高四分一; 不得緊貼坡腳牆
  s28:
    en: service lane requirement; back lane; scavenging lane; rear alley for flats; existing 3 m public lane; detached house exempt
    zh: 後巷; 通道巷; 住宅須設後巷; 屋後留巷; 已有3米公共巷; 獨立屋半獨立屋豁免
  s28A:
    en: TBE room; telecom riser; broadband and TV access facilities; fibre and antenna ducts; single house exempt
    zh: 電訊及廣播接達設施; 電訊機房; 光纖管槽; 弱電井; 寬頻電視線管; 單戶住宅除外
  s29:
    en: each storey needs light and ventilation; office and residential floors
    zh: 每層須有照明通風; 住宅辦公室採光
  s30:
    en: window area one-tenth of floor; openable window one-sixteenth; natural light for bedroom kitchen office; windowless room; minimum glazing; daylight and fresh air; does a bedroom need a window; how big must windows be
    zh: 天然照明與通風; 窗面積十分一; 可開窗十六分一; 睡房廚房要有窗; 黑房; 窗地比; 窗要開幾大; 臥室採光面積; 寫字樓可否冇窗; 窗頂離地2米
  s31:
    en: prescribed window; rectangular horizontal plane RHP; light angle; window facing lightwell or boundary; clear space outside window; distance to opposite wall; faces 4.5 m street; unobstructed view of sky
    zh: 訂明窗戶; 矩形水平面; 採光角度; 窗對天井或地界距離; 窗外要幾多空間; 窗對面牆距離; 面向4.5米闊街道; 採光遮擋
  s32:
    en: maximum room depth; 9 m from window; how deep can living room be; furthest point from daylight; long narrow flat
    zh: 房間深度; 離窗不超過9米; 進深; 客廳最深幾多; 離窗最遠距離; 房間太長採光
  s33:
    en: window onto enclosed balcony; borrowed light; conservatory; glazed-in balcony; combined floor area for window size
    zh: 窗向圍封露台; 封露台後採光; 密封外廊; 封陽台後窗夠唔夠; 房間連露台面積計
  s34:
    en: office without windows; mechanical ventilation; 5 air changes per hour; artificial lighting; internal office fresh air rate; ACH; no daylight workspace
    zh: 無窗辦公室; 機械通風; 每小時換氣五次; 人工照明; 寫字樓冇窗得唔得; 鮮風量; 新風換氣次數
  s35:
    en: extra vent required; airshaft or fanlight; laundry ventilation
    zh: 額外通風口; 通風井氣窗; 洗衣房通風
  s35A:
    en: gas water heater flue aperture; bathroom wall opening; room-sealed heater; balanced flue opening; hole for boiler; central hot water exempt
    zh: 密封式氣體熱水爐; 浴室煙道孔; 煤氣熱水爐預留牆洞; 燃氣熱水器排煙孔; 外牆預留孔; 中央熱水豁免
  s36:
    en: toilet or bathroom window; windowless toilet; toilet door opening into kitchen; WC ventilation opening one-tenth of floor; washroom next to food room; skylight
    zh: 廁所浴室窗戶; 黑廁; 廁所門向廚房; 洗手間通風; 衞生間要唔要窗; 窗面積地面十分一; 廁所不得直通食物房
  s37:
    en: blocking neighbour light and air; new building overshadows; right to daylight; next door loses ventilation
    zh: 遮擋鄰樓光線空氣; 採光權; 新樓擋光; 起樓遮住隔籬窗; 影響相鄰建築日照通風
  s39:
    en: stair width 900 mm; riser and tread size; 16 steps per flight; stair headroom; handrail size; stair to roof; how steep can stairs be; step height 175 mm; going 225 mm; steps before a landing
    zh: 樓梯闊度; 梯級高度深度; 每段最多16級; 樓梯淨高; 扶手尺寸; 樓梯通天台; 樓梯最窄幾多; 踏步高寬; 幾多級要有平台; 級高175級深225
  s40:
    en: common staircase natural light; stairwell ventilation; stairwell window; shared stairs daylight; vent at top
    zh: 公用樓梯天然採光; 梯間通風; 樓梯間要唔要窗; 每層採光; 頂部通風
  s40A:
    en: escalator not an escape route; cannot replace stairs; does escalator count as exit; moving stairs in evacuation
    zh: 扶手電梯不算逃生途徑; 不可代替樓梯; 自動扶梯可否作疏散; 走火計唔計扶手電梯
  s41:
    en: means of escape MOE; when second staircase needed; single stair building; over 6 storeys or 17 m; number of fire exits; two escape stairs; fire escape
    zh: 逃生途徑; 走火通道; 幾時要兩條樓梯; 單梯樓宇; 超過六層; 疏散樓梯; 安全出口數量; 後樓梯; 一條樓梯得唔得; 高過17米
  s41A:
    en: firemen access staircase; stairs for firefighting; firefighter stair; means of access MOA; single family house exempt
    zh: 消防員通道樓梯; 救火樓梯數目; 消防員上樓通道; 消防樓梯防煙防火; 三層單戶住宅豁免
  s41B:
    en: when fireman's lift required; firefighting lift; within 60 m; exempt buildings; fire lift distance; how many storeys need one; lifts per shaft; alternate floors
    zh: 消防員升降機; 幾時要消防𨋢; 消防電梯; 60米範圍; 幾多層要裝消防電梯; 同一𨋢槽最多三部; 隔層停; 單梯樓宇豁免
  s41C:
    en: firefighting and rescue stairway FRS; large basement; industrial building or warehouse; factory over 30 m high; 7000 cubic metres; deep basement; within 60 m
    zh: 消防和救援樓梯間; 大型地庫; 工廈貨倉; 廠房高過30米; 體積7000立方米; 地庫深過9米; 60米範圍
  s41D:
    en: emergency vehicular access EVA; fire engine access design; EVA exemption; fire truck road; appliance must reach building; steep site or low fire risk
    zh: 緊急車輛通道; 消防車通道設計; 豁免緊急車輛通道; 消防車道要求; 消防車入唔到; 地形限制或低火警風險; 豁免後加強措施
  s42:
    en: landing width; lobby and passage as wide as stair; how wide should stair landing be; corridor leading to stairs
    zh: 樓梯平台闊度; 門廊通道不窄於樓梯; 休息平台最小寬度; 通往樓梯走廊要幾闊
  s43:
    en: travel distance to staircase; 24 m to exit; how far to nearest stair; maximum walking distance; flats schools assembly halls
    zh: 到樓梯最遠距離; 24米; 逃生距離; 疏散距離; 行幾遠到走火梯; 住宅學校集會場所
  s44:
    en: revolving door; turnstile; alternative exit; exit beside rotating door; barrier gates on escape line
    zh: 旋轉門; 轉閘; 另設出口; 轉門旁要有平開門; 閘機不得阻走火
  s45:
    en: flat must have kitchen; kitchen wall tiles 1.2 m; sink and cooking bench; can a unit have no kitchen; splashback height; water supply for cooking
    zh: 住宅須有廚房; 廚房牆磚高度; 鋅盤灶台; 單位冇廚房得唔得; 牆身防水飾面1.2米; 洗滌盆及供水
  s46:
    en: tenement house depth; shared tenancy; minimum kitchen area; rear window
    zh: 唐樓; 分租樓宇深度; 廚房最小面積; 後牆窗
  s47:
    en: house against retaining wall; 1.5 m gap; wall over 4.5 m; rock face; gap between home and earth wall; building at foot of high wall
    zh: 住宅貼擋土牆; 與護土牆距離; 石壁; 屋離擋土牆幾遠; 牆高過4.5米; 留1.5米空間
  s48:
    en: retaining wall as part of home; waterproofing and condensation; damp basement room; earth against living space
    zh: 擋土牆作樓宇一部分; 防水防潮; 屋牆貼住泥; 防冷凝隔熱
  s49:
    en: dangerous trade in residential building; car repair shop under flats; dry cleaning; paint shop; caretaker quarters; garage or spray painting below homes; dangerous goods in apartment block
    zh: 住宅樓內危險行業; 樓下開車房; 乾洗店油漆工場; 存放危險品; 住宅樓下汽修噴漆; 看更宿舍50平方米; 可申請豁免
  s49A:
    en: entertainment venue in own building; no mixed use
    zh: 公眾娛樂場所位置; 不得與其他用途共用樓宇
  s49B:
    en: cinema in mall or mixed building; 2000 seats limit; incompatible uses; movie theatre above factory or school; non-domestic part only
    zh: 商場內戲院; 電影院2000人上限; 不相容用途; 戲院可否開喺工廈; 不得與學校安老院油站同樓
  s49C:
    en: no living quarters in entertainment venue
    zh: 公眾娛樂場所不得住人; 住用地方
  s49D:
    en: auditorium rake 35 degrees; tier headroom 3 m
    zh: 觀眾席斜度; 樓座淨高
  s49E:
    en: foyer waiting area; queuing space in venue
    zh: 娛樂場所等候地方; 入場大堂
  s50:
    en: meaning of temporary building; short lived materials
    zh: 臨時建築物定義; 不耐用物料定義
  s51:
    en: temporary building permit; how long may it stay; apply to erect; short-term structure approval; temporary pavilion or sales office
    zh: 臨時建築物許可證; 申請搭臨時構築物; 存在期限; 臨時建築報批; 搭臨時屋要唔要申請; 可以擺幾耐
  s52:
    en: combustible temporary building spacing; 3 m clear; timber hut distance; fire gap from boundary
    zh: 易燃臨時建築物距離; 三米空間; 木屋離地界幾遠; 臨建防火間距
  s53:
    en: site office permit; contractor's shed; container office; Form BA18; worker quarters on site; site hut; portable cabin approval; temporary accommodation floor raised 1 m
    zh: 承建商屋棚許可證; 地盤寫字樓; 貨櫃辦公室; 工棚; 地盤宿舍; 臨時板房申請; 項目部臨建; 住人屋棚地台高1米
  s54:
    en: site toilets for workers; site kitchen; temporary drainage; must contractor provide WC; welfare facilities; site sewage to public drain
    zh: 地盤廁所; 工人廚房; 地盤臨時排水; 工地要唔要有洗手間; 施工現場食堂; 污水接公共渠
  s55:
    en: site shed near live cable; overhead power line
    zh: 屋棚近帶電電線; 工棚電纜安全
  s56:
    en: BD rectifies site sheds; cost recovered from contractor
    zh: 屋棚違規由屋宇署代辦; 向承建商追費
  s57:
    en: deposit for site shed; $500 security
    zh: 屋棚按金; 保證金500元
  s58:
    en: temporary building permit cancelled; poor maintenance
    zh: 取消臨時建築物許可證; 保養欠佳
  s64:
    en: hoarding plan; apply for hoarding permit; covered walkway; gantry; Form BA19; protect pedestrians; site fence permission; pavement protection before demolition or digging
    zh: 圍板圖則; 申請圍板許可證; 圍街板; 有蓋行人道; 門架; 施工圍擋; 地盤圍街要申請; 拆樓挖掘前交圖; 行人安全通道
  s65:
    en: hoarding permit period and conditions; cancel for breach; how long can site fence stay; gantry permit validity; walkway permit revoked
    zh: 圍板許可證期限及條件; 圍板紙; 違規取消; 圍板可以擺幾耐; 圍擋許可有效期; 有蓋行人道牌
  s66:
    en: maintain hoarding; erect before works start; advertising on hoarding; close boarded; do not block drain; posters on site fence; who repairs covered walkway; project name only
    zh: 圍板保養; 開工前先圍板; 圍板賣廣告; 密封圍板; 不得阻塞渠道; 圍擋貼廣告得唔得; 圍板爛咗邊個整; 只可寫項目及公司名
  s67:
    en: owner liable for hoarding default; damage to government pavement; BD recovers cost; who pays for damaged footpath; fence not kept to permit
    zh: 圍板持證人責任; 損壞政府財產; 屋宇署代建追費; 圍板整爛行人路邊個賠; 業主不遵守許可條件
  s68:
    en: hoarding near live wire; gantry near power cable
    zh: 圍板近帶電電線; 門架電纜安全
  s69:
    en: hoarding deposit; hoarding on government land
    zh: 圍板按金; 政府土地上圍板保證金
  s70:
    en: hoarding permit withdrawn in public interest; order to remove hoarding
    zh: 因公眾利益取消圍板許可證; 要求拆圍板
  s71:
    en: window facing open balcony; vent into unenclosed verandah; BD permission
    zh: 窗向開放式露台; 通風口向無圍封外廊; 准許
  s72:
    en: barrier free access BFA; disabled access obligation; which buildings exempt; wheelchair accessible design; must building be accessible; single family house up to 13 m; handicapped facilities
    zh: 無障礙通道; 暢通無阻的通道; 殘疾人士設施; 傷殘人士; 邊啲樓宇豁免; 邊啲樓要做無障礙; 輪椅出入; 13米以下單戶屋; 臨時建築物不適用
  s73:
    en: elderly-friendly design; age-friendly building requirements; which buildings apply; senior citizens; ageing in place; residential and commercial buildings
    zh: 長者友善樓宇設計; 方便老人家; 適老化; 適用樓宇; 老年人住宅設計; 住宅及商業樓宇; 單戶屋高過13米
  sch1:
    en: plot ratio table; site coverage table; by building height and site class; domestic 8 9 10; non-domestic 15; maximum FAR for tower over 61 m; allowable density
    zh: 地積比率表; 上蓋面積百分率表; 按高度及地盤類別; 住用非住用最高容積率; 高過61米地積比; 建築密度上限; 住宅8至10倍商業15倍
  sch2:
    en: how much open space; fraction of roofed-over area; by site class; yard half third or quarter; residential outdoor area
    zh: 空地面積要求; 有蓋面積比例; 按地盤類別; 住宅要留幾多空地; 一半三分一四分一
  sch3:
    en: barrier free design requirements; Design Manual obligatory items; accessibility figures
    zh: 無障礙設計規定; 設計手冊暢通無阻的通道; 殘疾人士設施圖樣
  sch3_P1_s1:
    en: meaning of accessible; meaning of tactile guide path; meaning of required staircase
    zh: 暢通易達定義; 觸覺引路帶定義; 規定的樓梯定義
  sch3_P2_D1_s2:
    en: venues with auditorium covered; theatre stadium lecture hall accessibility
    zh: 觀眾席無障礙適用場地; 劇院體育館演講廳
  sch3_P2_D1_s4:
    en: number of wheelchair spaces in cinema or theatre; wheelchair seat size; 4 spaces up to 800 seats; disabled seating
    zh: 觀眾席輪椅位數目; 戲院輪椅位尺寸; 800座位最少四個; 劇場輪椅席
  sch3_P2_D1_s5:
    en: wheelchair access to stage and backstage; dressing rooms; disabled performer; changing room route
    zh: 輪椅上舞台; 後台化妝間無障礙; 殘疾表演者; 更衣室排練室通道
  sch3_P2_D1_s6:
    en: auditorium Braille exit map; warning strip at stage stairs
    zh: 觀眾席點字走火圖; 舞台樓梯警示帶
  sch3_P2_D2_s7:
    en: accessible hotel rooms; 2 per 100 guest rooms; disabled guest room ratio; hostel wheelchair rooms
    zh: 酒店無障礙客房數目; 每百間兩間; 賓館傷殘房要幾多間; 無障礙客房比例
  sch3_P2_D3_s8:
    en: how many disabled parking spaces; accessible car park ratio; handicap bays required; wheelchair parking quota
    zh: 傷殘車位數目; 暢通易達停車位比例; 停車場要幾多個殘疾人車位; 無障礙車位配比
  sch3_P2_D3_s9:
    en: disabled parking bay width 3.5 m; shared loading aisle; handicap parking size; 1200 mm hatched strip; route to lift
    zh: 傷殘車位闊度; 無障礙車位尺寸; 上落區; 殘疾人車位寬3.5米; 黃色斜線共用區; 通往升降機
  sch3_P2_D3_s10:
    en: disabled bay floor marking; wheelchair logo size; paint symbol 1500 mm; bay number
    zh: 傷殘車位地面標記; 輪椅標誌大小; 車位畫輪椅圖案; 車位編號
  sch3_P2_D4_s11:
    en: accessible route from lot boundary to entrance; steep terrain exception; step-free way from street; main door not accessible
    zh: 地界至入口無障礙通道; 地勢困難例外; 由街入大廈無梯級; 正門入唔到要指示牌
  sch3_P2_D4_s12:
    en: accessible route width 1050 mm; firm surface; no obstacles; how wide for wheelchair path; minimum clear passage
    zh: 無障礙通道闊度; 路面堅固; 無障礙物; 輪椅通道最少幾闊; 淨寬1050毫米
  sch3_P2_D4_s13:
    en: tactile path on access route; guide tiles for blind
    zh: 觸覺引路帶; 盲人引路徑; 盲道
  sch3_P2_D5_s14:
    en: when ramp is required; change in level; step at entrance; ramp or lifting platform
    zh: 幾時要設斜道; 高低差; 輪椅斜台; 門口有級要唔要斜路; 高差設坡道; 有升降台可免
  sch3_P2_D5_s15:
    en: wheelchair ramp width; 1050 mm; how wide must disabled ramp be; minimum clear width
    zh: 輪椅斜道闊度; 坡道最小寬度; 斜路最少幾闊; 無障礙斜台1050毫米
  sch3_P2_D5_s16:
    en: landing at top and bottom of ramp; 1500 mm; flat turning area at ramp end; door swing onto landing
    zh: 斜道頭尾平台尺寸; 門不得掃入平台; 坡道起點終點平台; 1500毫米平地
  sch3_P2_D5_s17:
    en: wheelchair ramp gradient; 1 in 12; maximum slope; small rise; how steep can disabled ramp be; 1 in 10 or 1 in 8 for short ramp
    zh: 輪椅斜道斜度; 1比12; 坡道坡度; 最斜幾多; 無障礙斜路幾斜; 短斜台1比10或1比8
  sch3_P2_D5_s18:
    en: intermediate ramp landing every 10 m; ramp handrails both sides; rest platform on long ramp; 1 in 20 or steeper; warning tiles
    zh: 斜道每十米設平台; 斜道兩邊扶手; 長坡道休息平台1200毫米; 斜過1比20; 觸覺警示帶
  sch3_P2_D5_s19:
    en: ramp edge kerb 100 mm; barrier at foot of ramp; ramp colour contrast; stop wheelchair rolling off; upstand; wall projections 90 mm
    zh: 斜道邊壆; 斜道底欄障; 顏色對比; 防輪椅跌出; 坡道擋邊100毫米; 牆身凸出物
  sch3_P2_D6_s20:
    en: where dropped kerb is needed; pedestrian crossing kerb ramp; curb cut at footpath end; kerb beside driveway
    zh: 幾時要下斜路緣; 過路處低壆; 行人路盡頭落斜; 路口緣石坡道
  sch3_P2_D6_s21:
    en: dropped kerb size and gradient; 1 in 10; 15 mm upstand; curb ramp dimensions; 1200 mm wide; warning strip
    zh: 下斜路緣尺寸斜度; 路壆高差; 緣石坡道; 1比10; 低壆闊1200毫米
  sch3_P2_D6_s22:
    en: dropped kerb sight line; view of traffic
    zh: 下斜路緣位置; 視線無阻
  sch3_P2_D6_s23:
    en: dropped kerb surface; no raised traction strips
    zh: 下斜路緣表面; 避免凸起防滑條
  sch3_P2_D7_s24:
    en: which stairs must be barrier free; main circulation stair
    zh: 無障礙樓梯適用範圍; 主要通道樓梯
  sch3_P2_D7_s25:
    en: accessible stair tread and riser; external steps; non-slip contrasting nosing; outdoor step 280 going 160 rise; 16 steps; handrails both sides
    zh: 無障礙樓梯級高級深; 室外梯級; 防滑級咀顏色對比; 踏步尺寸; 每段最多16級; 兩邊扶手
  sch3_P2_D7_s26:
    en: tactile warning strip at stairs; 300 or 600 mm wide; dotted tiles at top and bottom of steps; blind warning studs
    zh: 樓梯觸覺警示帶; 梯頂梯底凸點磚; 提示盲道; 警示磚闊300或600毫米
  sch3_P2_D7_s27:
    en: fittings protruding into staircase; 90 mm limit
    zh: 樓梯牆身凸出物; 90毫米
  sch3_P2_D8_s28:
    en: handrail height 850 to 950 mm; handrail diameter; wall clearance; 300 mm extension; how high is stair or ramp rail; grip size 32 to 50 mm
    zh: 扶手高度; 扶手直徑; 離牆距離; 扶手水平延伸; 樓梯斜道扶手要幾高; 850至950毫米; 扶手幾粗
  sch3_P2_D8_s29:
    en: handrail load 1.3 kN; must not rotate
    zh: 扶手荷載; 扶手受力; 不得轉動
  sch3_P2_D8_s30:
    en: Braille on handrail; floor number plate
    zh: 扶手點字; 觸覺樓層號碼
  sch3_P2_D9_s31:
    en: corridor width for wheelchair; dead end turning space; lobby length; minimum passage 1050 mm; 1500 mm turning circle
    zh: 走廊闊度; 輪椅轉動空間; 掘頭路; 門廊長度; 走道最小淨寬; 輪椅迴轉1500毫米
  sch3_P2_D9_s32:
    en: channel cover flush; hole size 20 mm; gap in drain lid; trip hazard on path
    zh: 渠蓋與路面齊平; 渠蓋孔大小; 溝蓋板縫隙; 最大20毫米
  sch3_P2_D9_s33:
    en: grating slot width 13 mm; slot direction; wheel caught in grille; drain grate gaps
    zh: 渠柵罅闊度; 疏冷方向; 排水箅子縫寬; 13毫米; 卡輪椅轆
  sch3_P2_D9_s34:
    en: protruding objects in corridor; 90 mm from wall; hose reel cabinet sticking out; below 2 m
    zh: 走廊凸出物; 牆身裝置伸出限制; 消防箱凸出走道; 2米以下最多90毫米
  sch3_P2_D9_s35:
    en: wheelchair checkout lane; turnstile gate 800 mm
    zh: 收銀處輪椅通道; 闊閘機
  sch3_P2_D9_s36:
    en: low headroom guardrail; under stair below 2 m; blind person hits head; cane detection 680 mm
    zh: 淨空不足警示欄; 樓梯底撞頭; 高度不足2米; 視障防撞欄
  sch3_P2_D10_s37:
    en: which doors must be accessible; doors on accessible route
    zh: 無障礙門適用範圍; 通道上的門
  sch3_P2_D10_s38:
    en: wheelchair door clear width; 800 mm; minimum doorway opening; disabled door size; double leaf
    zh: 無障礙門淨闊; 輪椅門口要幾闊; 門洞淨寬800毫米; 雙扇門單邊
  sch3_P2_D10_s39:
    en: clear space beside door handle; 330 mm; latch side clearance; door near corner
    zh: 門柄旁淨空; 330毫米; 門把手側留位; 近牆角開門方向
  sch3_P2_D10_s40:
    en: double swing door; vision panel height
    zh: 雙向自動關閉門; 視窗高度
  sch3_P2_D10_s41:
    en: door handle height; 950 to 1050 mm; lever position above floor; ironmongery mounting
    zh: 門柄高度; 門鎖把手離地; 門抽裝幾高; 950至1050毫米
  sch3_P2_D10_s42:
    en: door threshold height 20 mm; bevelled sill; step at doorway; maximum upstand for wheelchair
    zh: 門檻高度; 門檻斜邊; 門口級最高20毫米; 地檻高差
  sch3_P2_D10_s43:
    en: door opening force; door closer timing; fire door 30 N; door too heavy; 22 N internal; 3 seconds
    zh: 開門力度; 氣鼓關門時間; 防火門推力; 門太重推唔開; 閉門器力度; 最少三秒
  sch3_P2_D10_s44:
    en: glass door marking; manifestation height; stickers on glazing; 900 to 1500 mm
    zh: 無框玻璃門標記; 防撞貼高度; 玻璃門要唔要貼紙; 防撞條離地
  sch3_P2_D10_s45:
    en: automatic door at main entrance; mall office hotel hospital; must entrance be powered; sensor door
    zh: 正門自動門; 商場寫字樓酒店醫院; 大門要唔要自動; 感應門
  sch3_P2_D11_s46:
    en: how many disabled toilets per floor; accessible cubicle provision; handicapped restroom count; more than 20 cubicles
    zh: 每層傷殘廁所數目; 暢通易達水廁間; 要幾多個殘廁; 無障礙衞生間數量; 超過20格要兩個
  sch3_P2_D11_s47:
    en: unisex accessible toilet; independent access; disabled WC inside gents or ladies; gender neutral
    zh: 男女通用無障礙洗手間; 獨立殘廁; 殘廁可否放男廁入面; 每層最少一個
  sch3_P2_D11_s48:
    en: location of disabled toilet; space in front of cubicle
    zh: 傷殘廁所位置; 廁格前空間
  sch3_P2_D11_s49:
    en: disabled toilet size; 1500 by 1750 mm; WC seat height; wheelchair washroom dimensions; turning space; pan 380 to 450 mm
    zh: 傷殘廁所尺寸; 無障礙廁格面積; 坐廁高度; 殘廁最細幾大; 無障礙衞生間面積; 馬桶高度; 輪椅轉動空間
  sch3_P2_D11_s50:
    en: flush handle in disabled toilet; height and force
    zh: 殘廁沖水掣高度; 沖水力度
  sch3_P2_D11_s51:
    en: accessible basin height; knee clearance; lever tap; disabled sink 750 mm; faucet type
    zh: 殘廁洗手盆高度; 盆底淨空; 槓桿水龍頭; 無障礙洗面盆幾高; 感應龍頭
  sch3_P2_D11_s52:
    en: disabled toilet door; lock released from outside; lever or push handle; one hand operation
    zh: 殘廁門; 門鎖可由外面打開; 無障礙衞生間門把手; 單手開關
  sch3_P2_D11_s53:
    en: toilet grab bars; folding rail height; L-shaped rail; support rail beside WC; drop-down bar; 150 kg load
    zh: 殘廁扶手; 摺合扶手高度; L形扶手; 坐廁安全抓桿; 扶手直徑及承重; 門上扶手
  sch3_P2_D11_s54:
    en: disabled toilet needs call bell; emergency alarm
    zh: 殘廁須設緊急召援鐘; 救命鐘
  sch3_P2_D11_s55:
    en: accessible urinal height; urinal grab rails; low urinal 400 mm; clear space in front
    zh: 無障礙尿兜高度; 尿盆扶手; 低位小便器; 前面留空
  sch3_P2_D12_s56:
    en: accessible bathtub height; tub seat and floor space
    zh: 無障礙浴缸高度; 浴缸座位及空間
  sch3_P2_D12_s57:
    en: bathtub grab bars; length and position
    zh: 浴缸扶手; 長度位置
  sch3_P2_D12_s58:
    en: accessible bath taps; lever handle
    zh: 浴缸水龍頭; 槓桿手柄
  sch3_P2_D12_s59:
    en: hand-held shower; hose length; slide bar
    zh: 手提花灑; 花灑喉長度
  sch3_P2_D12_s60:
    en: accessible shower size; roll-in shower space; wheelchair shower 1500 by 900 mm; hotel bathroom
    zh: 無障礙淋浴間尺寸; 企缸空間; 輪椅沖涼間要幾大; 酒店無障礙浴室
  sch3_P2_D12_s61:
    en: shower grab bars; height and load
    zh: 淋浴間扶手; 高度及承重
  sch3_P2_D12_s62:
    en: shower threshold 13 mm; shower kerb
    zh: 淋浴間門檻; 企缸壆高度
  sch3_P2_D12_s63:
    en: shower seat size and height
    zh: 淋浴座椅尺寸; 沖涼櫈高度
  sch3_P2_D13_s64:
    en: wheelchair symbol; where to display accessibility sign
    zh: 國際暢通易達標誌; 輪椅標誌位置
  sch3_P2_D13_s65:
    en: direction signs to accessible facilities; wayfinding arrows
    zh: 無障礙設施方向指示牌; 箭咀
  sch3_P2_D13_s66:
    en: accessibility sign size; door corridor and outdoor signs
    zh: 無障礙標誌大小; 指示牌尺寸
  sch3_P2_D13_s67:
    en: hearing loop sign; hearing loss symbol
    zh: 聽障標誌; 聆聽輔助系統標誌
  sch3_P2_D13_s68:
    en: Braille toilet sign; tactile fire exit map height; raised lettering on washroom door; mounting height
    zh: 廁所點字標誌; 觸覺走火圖高度; 盲文標識裝幾高; 男女廁指示
  sch3_P2_D14_s69:
    en: tactile floor plan; guide path to lift and toilet; visual display board; blind and deaf users
    zh: 點字觸覺平面圖; 引路帶至升降機廁所; 視像顯示板; 視障聽障設施
  sch3_P2_D15_s70:
    en: low service counter 750 mm; accessible reception desk; reception height for wheelchair users
    zh: 詢問處低櫃枱; 輪椅服務櫃位高度; 接待處低位服務台; 750毫米
  sch3_P2_D15_s71:
    en: counter knee space; leg room
    zh: 櫃枱容膝空間; 腳位深度
  sch3_P2_D16_s72:
    en: lux level in lobby corridor stairs; 120 lux; 85 lux; how bright must common areas be; minimum lighting
    zh: 大堂走廊樓梯照明度; 光度勒克斯; 公用地方要幾光; 最低照度
  sch3_P2_D16_s73:
    en: lighting of signs; 120 lux on sign
    zh: 標誌照明度; 指示牌光度
  sch3_P2_D16_s74:
    en: sensor or manual light switching
    zh: 感應或手動開燈; 照明開關
  sch3_P2_D17_s75:
    en: toilet alarm signal; buzzer at caretaker office; panic alarm outside WC; audible or visible
    zh: 殘廁召援鐘警報; 接駁管理處; 求助鈴裝喺門外; 聲光報警
  sch3_P2_D17_s76:
    en: emergency call button height; waterproof push button; panic button position; 600 to 650 mm
    zh: 召援鐘按鈕高度; 防水按鈕; 殘廁求助掣裝幾高; 緊急呼叫按鈕
  sch3_P2_D18_s77:
    en: induction loop; hearing aid system at counter or hall
    zh: 聆聽輔助系統; 感應環線
  sch3_P2_D19_s78:
    en: accessible lift car size; lift door width 850 mm; lift to every floor; wheelchair elevator dimensions; 1100 by 1200 mm; more than 3 lifts
    zh: 無障礙升降機尺寸; 𨋢門闊度; 每層有𨋢到; 無障礙電梯轎廂大小; 輪椅𨋢要幾大; 機廂扶手; 多過三部
  sch3_P2_D19_s79:
    en: lift door sensor; reopening device; closing signal
    zh: 升降機門感應; 防夾裝置; 關門聲響
  sch3_P2_D19_s80:
    en: lift button height; Braille buttons; elevator control panel 900 to 1200 mm; call button
    zh: 升降機按鈕高度; 𨋢掣點字; 電梯按鍵離地幾高; 盲文按鈕
  sch3_P2_D19_s81:
    en: lift arrival chime; hall lantern; floor number on jamb
    zh: 升降機到達聲響; 方向燈; 門框觸覺樓層號
  sch3_P2_D19_s82:
    en: lift voice announcement; floor indicator in car; elevator speaks three languages; display numeral size
    zh: 升降機報層廣播; 機廂樓層顯示; 電梯語音報站; 粵語英語普通話
  sch3_P2_D19_s83:
    en: sign identifying accessible lift; lobby symbol
    zh: 無障礙升降機標誌; 𨋢大堂標示
  sch3_P2_D20_s84:
    en: escalator guarding for blind users; travelator warning
    zh: 扶手電梯視障防護; 自動行人道警示
  sch3_P2_D20_s85:
    en: tactile strip at escalator; travelator ends
    zh: 扶手電梯觸覺警示帶; 行人輸送帶兩端
  sch3_P2_D21_s86:
    en: which building uses need tactile path or hearing loop; assistive provisions table
    zh: 邊類樓宇要引路帶; 額外輔助設施適用表
  sch4:
    en: elderly-friendly design standards; age-friendly flats
    zh: 長者友善設計規定; 適老住宅標準
  sch4_P1_s1:
    en: meaning of regulated route; meaning of exempted route
    zh: 受規管路徑定義; 獲豁免路徑定義
  sch4_P2_s2:
    en: elderly route from lot boundary to entrance
    zh: 長者路徑; 地界至大廈入口
  sch4_P2_s3:
    en: elderly corridor width 1200 mm; slip-resistant floor; 120 lux
    zh: 長者走廊闊度; 防滑地面; 照明度
  sch4_P2_s4:
    en: elderly stair dimensions; 300 tread 150 riser; age-friendly step size; gentler main stairs
    zh: 長者樓梯尺寸; 級深級高; 老人樓梯踏步; 深300高150毫米
  sch4_P2_s5:
    en: dual-level handrails; upper and lower rail height
    zh: 雙層扶手; 上下扶手高度
  sch4_P2_s6:
    en: common area door width 850 mm; elderly route doors
    zh: 長者路徑門闊; 公用門850毫米
  sch4_P2_s7:
    en: elderly route threshold 15 mm
    zh: 長者路徑門檻高度; 15毫米
  sch4_P2_s8:
    en: lift car lighting for elderly; 120 lux
    zh: 長者升降機照明; 機廂光度
  sch4_P2_s9:
    en: elderly lift size 1200 by 1400 mm; mirror in lift
    zh: 長者升降機尺寸; 機廂鏡面
  sch4_P2_s10:
    en: automatic door for residential lobby
    zh: 住宅大堂自動門; 屋苑正門
  sch4_P3_s11:
    en: flat entrance door width; 850 mm main door; front door clear opening; apartment door size
    zh: 單位大門闊度; 入戶門淨寬; 屋企大門最少幾闊; 850毫米
  sch4_P3_s12:
    en: flat entrance threshold; 15 mm
    zh: 單位大門門檻; 入戶門檻高度
  sch4_P3_s13:
    en: non-slip bathroom and kitchen floor; wet area tiles
    zh: 浴室廚房廁所防滑地磚; 濕區地面
